import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

export function PasswordField(props: TextFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      {...props}
      trailing={
        <IconButton
          icon={isVisible ? 'hide' : 'show'}
          label={isVisible ? 'Hide password' : 'Show password'}
          isOutlined={false}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
