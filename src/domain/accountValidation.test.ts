import {
  parseSignInLink,
  validateDisplayName,
  validateEmail,
  validateNewPassword,
  validateSignInCode,
} from './accountValidation';

test('accepts an e-mail address with capitals and surrounding spaces', () => {
  expect(validateEmail('  Ana.Diaz+obra@Example.com.mx ')).toEqual([]);
});

test.each(['', 'ana', 'ana@example', 'ana diaz@example.com', 'a@b.com, c@d.com'])(
  'rejects the e-mail address %j',
  email => {
    expect(validateEmail(email)).toEqual([{field: 'email', code: 'invalid'}]);
  },
);

test('rejects a blank display name', () => {
  expect(validateDisplayName('  ')).toEqual([{field: 'displayName', code: 'required'}]);
});

test('rejects a password of 7 characters', () => {
  expect(validateNewPassword('password', '1234567')).toMatchObject([{code: 'too_short', limit: 8}]);
});

test('measures the maximum password length in UTF-8 bytes', () => {
  expect(validateNewPassword('password', 'ñ'.repeat(36))).toEqual([]);
  expect(validateNewPassword('password', 'ñ'.repeat(37))).toMatchObject([{code: 'too_long'}]);
});

test.each(['123456', ' 123 456 ', '123-456'])('accepts the sign-in code %j', code => {
  expect(validateSignInCode(code)).toEqual([]);
});

test('rejects a sign-in code of 5 digits', () => {
  expect(validateSignInCode('12345')).toEqual([{field: 'code', code: 'invalid'}]);
});

test.each(['tramo://sign-in?token=a-B_9', 'tramo://sign-in/?source=mail&token=a-B_9#top'])(
  'reads the token of %s',
  url => {
    expect(parseSignInLink(url)?.token).toBe('a-B_9');
  },
);

test.each([
  ['tramo://sign-in?purpose=resetPassword&token=abc', 'resetPassword'],
  ['tramo://sign-in?purpose=unknown&token=abc', 'signIn'],
  ['tramo://sign-in?token=abc', 'signIn'],
])('the purpose of %s is %s', (url, expectedPurpose) => {
  expect(parseSignInLink(url)?.purpose).toBe(expectedPurpose);
});

test.each(['tramo://sign-in', 'tramo://sign-in?token=', 'tramo://projects?token=abc'])(
  'finds no token in %s',
  url => {
    expect(parseSignInLink(url)).toBeNull();
  },
);
