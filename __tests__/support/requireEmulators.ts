// Without the emulators, the Admin SDK would go looking for a real project.
if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('Run these tests with `npm run test:emulated`.');
}
