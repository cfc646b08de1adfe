import { createContext } from 'react';
import { Dimensions, Text, TextInput } from 'react-native';

import type { TextService } from './TextService';

const phoneTextService: TextService = {
  Text,
  TextInput,
  getFontScale: () => Dimensions.get('window').fontScale,
  subscribeToFontScale(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

/** Separate from `Services`, so that the design system renders without a back end. */
export const TextServiceContext = createContext(phoneTextService);
