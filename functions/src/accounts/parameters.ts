import { defineSecret } from 'firebase-functions/params';

/** The key of `createKeyedHash`. A function that calls it lists this in its `secrets` option. */
export const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');
