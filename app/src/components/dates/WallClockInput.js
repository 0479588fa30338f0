import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toPlantTime } from '@work-permit/rules';
import { useState } from 'react';
import { Platform } from 'react-native';
import { formatDate } from '../../helpers/time';
import usePlant from '../../hooks/session/usePlant';
import { serverNow } from '../../libs/clock';
import Button from '../Button';
import PickerButton from '../PickerButton';
import Sheet from '../Sheet';

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Date',
    show: formatDate,
    read: (date) => date.toISOString().slice(0, 10),
  },
  time: {
    icon: 'time-outline',
    placeholder: 'Time',
    show: (time) => time,
    read: (date) => date.toISOString().slice(11, 16),
  },
};

/** Picks a date or a time as text. The picker runs in UTC, so that the phone's own zone cannot shift it. */
export default function WallClockInput({ mode, label, value, onChange, error, clearable }) {
  const { utcOffsets } = usePlant();
  const [spinning, setSpinning] = useState(null);
  const { icon, placeholder, show, read } = MODES[mode];
  const picker = { mode, timeZoneName: 'UTC', is24Hour: true };

  const open = () => {
    const { date, time } = { ...toPlantTime(serverNow(), utcOffsets), ...(value && { [mode]: value }) };
    const start = new Date(`${date}T${time}:00Z`);
    if (Platform.OS === 'ios') setSpinning(start);
    else
      DateTimePickerAndroid.open({
        ...picker,
        value: start,
        onValueChange: (_, picked) => onChange(read(picked)),
      });
  };
  const finish = () => {
    onChange(read(spinning));
    setSpinning(null);
  };

  return (
    <>
      <PickerButton
        label={label}
        text={value && show(value)}
        placeholder={placeholder}
        icon={icon}
        error={error}
        onPress={open}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      {spinning && (
        <Sheet
          visible
          title={label}
          onClose={() => setSpinning(null)}
          footer={<Button label="Done" onPress={finish} />}
        >
          <DateTimePicker
            {...picker}
            display="spinner"
            locale="en-GB"
            value={spinning}
            onValueChange={(_, picked) => setSpinning(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
