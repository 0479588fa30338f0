import { StyleSheet } from 'react-native';
import { space } from '../../assets/theme/metrics';
import Card from '../Card';
import SectionHeading from '../SectionHeading';

export default function FormSection({ title, children }) {
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <Card style={styles.fields}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
