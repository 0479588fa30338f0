import useCurrentUser from '../../hooks/session/useCurrentUser';
import SuggestingField from '../admin/SuggestingField';
import DateField from '../DateField';

/** What a qualification and a company's paper have in common. */
export default function DocumentFields({ form, kinds }) {
  const { external } = useCurrentUser();
  return (
    <>
      <SuggestingField
        label="Kind"
        autoCapitalize="none"
        hint={external ? 'Use the plant’s own name for it.' : 'Pick one, or type a new kind.'}
        suggestions={kinds}
        {...form.field('kind')}
      />
      <DateField
        label="Valid until"
        hint="It counts through the whole of that day."
        {...form.field('validUntil')}
      />
    </>
  );
}
