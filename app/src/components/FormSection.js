import { StyleSheet } from 'react-native';
import { space } from '../assets/theme/metrics';
import Card from './Card';

export default function FormSection(props) {
  return <Card style={styles.section} {...props} />;
}

const styles = StyleSheet.create({ section: { gap: space.lg } });
