import { useRef, useState, type ComponentRef, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';

/**
 * Shrinks its content above the keyboard on Android, whose edge-to-edge windows do not resize. On iOS
 * the scroll view inside does that with `automaticallyAdjustKeyboardInsets`.
 */
export function KeyboardAvoider({ children }: PropsWithChildren): ReactNode {
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const [windowY, setWindowY] = useState(0);
  if (Platform.OS !== 'android') return <>{children}</>;
  return (
    <View
      ref={containerRef}
      style={styles.fill}
      onLayout={() => containerRef.current?.measureInWindow((_, y) => setWindowY(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={windowY} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
