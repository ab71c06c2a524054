import { useIsFocused } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

/** Native tabs mount every tab at launch. This renders its children from the first focus onward. */
export function LazyTab({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return <>{wasFocused && children}</>;
}
