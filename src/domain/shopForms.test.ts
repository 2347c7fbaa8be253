import { BANK_ACCOUNT } from '../../test/helpers/records';
import { createBankAccountSchema } from './shopForms';

const schema = createBankAccountSchema({
  currency: 'VND',
  region: 'VN',
  describeError: (error) => error.kind,
});

test.each(['0011 0000 1234', '0011.0000.1234', '0011-0000-1234'])(
  'the account number %s is stored without its separators',
  (accountNo) => {
    expect(schema.parse({ ...BANK_ACCOUNT, accountNo }).accountNo).toBe('001100001234');
  },
);
