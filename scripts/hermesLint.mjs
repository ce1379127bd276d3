const message = 'Node has this, so tests pass, but Hermes does not.';

/**
 * What the type check lets through: its `lib` can't leave out parts of Intl,
 * and some libraries' types bring Node's globals with them.
 */
export const hermesLint = {
  files: ['{app,domain,phone}/**/*.{ts,tsx}'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['Buffer', 'crypto', 'process'].map(name => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      {
        object: 'Intl',
        allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
        message,
      },
    ],
  },
};
