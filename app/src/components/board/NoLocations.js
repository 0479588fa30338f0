import { useNavigation } from '@react-navigation/native';
import Body from '../Body';
import Button from '../Button';
import EmptyState from '../EmptyState';
import NextSteps from './NextSteps';

export default function NoLocations({ canAdd, onRefresh }) {
  const navigation = useNavigation();
  return (
    <Body onRefresh={onRefresh}>
      <EmptyState
        icon="location"
        title="No locations yet"
        message={
          canAdd
            ? 'Add the places where work is done.'
            : 'They will show here once an administrator has added them.'
        }
        action={
          canAdd && {
            label: 'Add location',
            icon: 'add',
            onPress: () => navigation.navigate('AdminLocation'),
          }
        }
      />
      {canAdd && (
        <Button
          small
          kind="plain"
          icon="cloud-upload-outline"
          label="Import from a spreadsheet"
          onPress={() => navigation.navigate('ImportLocations')}
        />
      )}
      {canAdd && <NextSteps />}
    </Body>
  );
}
