import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';

// Animated.View stays unregistered and takes `style` only: the interop flattens a style array
// into one object, and Reanimated needs its animated styles as separate entries.
cssInterop(LinearGradient, { className: 'style' });
