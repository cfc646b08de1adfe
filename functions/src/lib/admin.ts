import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const app = getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);
