import { profileForm } from './profile-form.schema';

jest.mock('../../../core/clock.service', () => ({
  readToday: () => '2030-04-01',
}));

const SOUND = {
  nameKanji: '山田 花子',
  nameKana: 'やまだ',
  birthDate: '19900401',
};

it.each(['19900401', '1990/4/1', '１９９０年４月１日'])(
  'reads the date %s',
  birthDate => {
    expect(profileForm.parse({ ...SOUND, birthDate }).birthDate).toBe(
      '1990-04-01',
    );
  },
);

it.each([
  ['nameKanji', ' ', 'required'],
  ['nameKanji', '\u200b', 'nameInvalid'],
  ['nameKana', '', 'required'],
  ['nameKana', '山田', 'kanaOnly'],
  ['birthDate', '1990/2/30', 'dateInvalid'],
  ['birthDate', '20300402', 'dateInFuture'],
])('refuses %s %j as %s', (field, value, message) => {
  const { error } = profileForm.safeParse({ ...SOUND, [field]: value });
  expect(error?.issues[0]).toMatchObject({ path: [field], message });
});

it('asks no reading of a name in Hangul', () => {
  const profile = { ...SOUND, nameKanji: '김민수', nameKana: '' };
  expect(profileForm.safeParse(profile).success).toBe(true);
});
