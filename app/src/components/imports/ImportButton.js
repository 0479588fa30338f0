import { useNavigation } from '@react-navigation/native';
import useWide from '../../hooks/ui/useWide';
import Button from '../Button';
import IconButton from '../IconButton';

/** For a list's title bar. */
export default function ImportButton({ label, screen, params }) {
  const navigation = useNavigation();
  const props = { icon: 'cloud-upload-outline', label, onPress: () => navigation.navigate(screen, params) };
  return useWide() ? <Button small kind="plain" {...props} /> : <IconButton {...props} />;
}
