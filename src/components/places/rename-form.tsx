import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { placeNameSchema, type Place } from '@/domain/place';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useServices } from '@/hooks/use-services';
import { renamePlace } from '@/services/place-editing';
import { getTextFieldProps } from '@/utils/form-fields';

const formSchema = z.object({ name: placeNameSchema });

export function RenameForm({ place, onClose }: { place: Place; onClose: () => void }): ReactNode {
  const services = useServices();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: place.name },
    resolver: zodResolver(formSchema),
  });
  const nameController = useController({ control, name: 'name' });
  useAndroidBack(true, onClose);
  const saveName = handleSubmit(({ name }) => {
    renamePlace(services, place.id, name);
    onClose();
  });

  return (
    <View style={styles.form}>
      <TextField
        label="Place name"
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="done"
        {...getTextFieldProps(nameController)}
        onSubmitEditing={() => void saveName()}
      />
      <View style={styles.buttons}>
        <Button label="Cancel" style={styles.button} onPress={onClose} />
        <Button
          variant="primary"
          label="Save name"
          style={styles.button}
          onPress={() => void saveName()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
