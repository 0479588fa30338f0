import Callout from '../Callout';

export default function PhoneOnlyNotice() {
  return (
    <Callout icon="phone-portrait" title="Sign on your phone">
      This plant does not accept signatures made in a browser.
    </Callout>
  );
}
