// React Native provides XMLHttpRequest, which Firestore uses for counts and transactions.
globalThis.XMLHttpRequest = jest.requireActual('xhr2');
