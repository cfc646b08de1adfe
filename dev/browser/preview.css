/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
