import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { CREDIT_GROUPS } from '@/constants/credits';
import { useColors } from '@/hooks/use-theme';

export function CreditsScreen(): ReactNode {
  const colors = useColors();
  return (
    <Screen kind="pushed">
      {CREDIT_GROUPS.map(({ title, footer, credits }) => (
        <ListGroup key={title} title={title} footer={footer}>
          {credits.map(({ name, detail, url }) => (
            <ListRow
              key={name}
              role="link"
              title={name}
              subtitle={detail}
              trailing={<Icon name="externalLink" size={16} color={colors.secondaryText} />}
              onPress={() => void openURL(url)}
            />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
