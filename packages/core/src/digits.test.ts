import { expect, it } from 'vitest';
import { signInApi } from './api/account/sign-in';
import { asciiDigits } from './digits';

it('reads the digits of every numbering system that has ten', () => {
  const misread = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) =>
      (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false }),
    )
    .filter((written) => /^\p{Nd}+$/u.test(written) && asciiDigits(written) !== '9876543210');
  expect(misread).toEqual([]);
});

const readCode = (code) => signInApi.verifyCode.body.safeParse({ phone: '+1', code }).data?.code;

it.each(['٠٤٢٩١٧', '۰۴۲۹۱۷', '०४२९१७', '০৪২ ৯১৭', '０４２９１７', '\u200e042\u2011917', '04٢٩17'])(
  'takes %j as the sign-in code 042917',
  (code) => expect(readCode(code)).toBe('042917'),
);

it.each(['٠٤٢٩١', '04291²', 'O42917'])('refuses the code %j', (code) => {
  expect(readCode(code)).toBeUndefined();
});
