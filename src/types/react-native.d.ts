import 'react-native';

declare module 'react-native' {
  // React Native has this prop, but its TypeScript declarations lack it.
  interface ViewProps {
    onKeyDown?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }
}
