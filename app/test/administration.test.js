import { render } from '@testing-library/react-native';
import { press, see, type } from './support/screens';
import App from '../App';
import { launchApp } from './support/app';
import { SITE } from './support/office';
import plantForTests from './support/plant';

const plant = plantForTests();

async function openFromMore(row) {
  const app = await launchApp();
  await app.signIn(plant.network, plant.office.admin);
  render(<App />);
  await press('Skip for now');
  await press(/^More/, 'tab');
  await press(row);
}

test('a location is added where the phone stands, with a hazard that was typed but not yet listed', async () => {
  await openFromMore(/^Locations/);
  await press('Add location');
  await type('Name', 'Diesel tank');
  await type('Area', 'Tank farm');
  await type('Hazards', 'Flammable vapour');
  await press('Use where I stand');
  await see(/Accurate to/);
  await press('Save');
  await see('Location added');

  const { items } = await plant.office.admin.get('/locations?q=diesel');
  expect(items).toMatchObject([{ ...SITE, area: 'Tank farm', hazards: ['Flammable vapour'] }]);
});

test('a save takes a decimal comma, and keeps what a colleague changed meanwhile', async () => {
  const { admin } = plant.office;
  await openFromMore(/^Plant settings/);
  await type('Lowest oxygen', '19,8');
  await admin.patch('/settings', { maxCo: 15 });
  await press('Save');
  await see('Settings saved');

  expect(await admin.get('/settings')).toMatchObject({ minOxygen: 19.8, maxCo: 15 });
});

test('a form that cannot reach the server says so, and saves what was typed once it can', async () => {
  await openFromMore(/^Contractors/);
  await press('Add contractor');
  await type('Name', 'Example Pipework');
  plant.network.condition = 'down';
  await press('Save');
  await see(/This needs a connection/);

  plant.network.condition = 'up';
  await press('Save');
  await see(/Example Pipework has not been approved/);
});

test('a location takes coordinates with three decimals, but asks what "1,200" people means', async () => {
  await openFromMore(/^Locations/);
  await press('Add location');
  await type('Name', 'Canteen');
  await type('Area', 'Offices');
  await type('Latitude', '52,587');
  await type('Longitude', '19.680');
  await type('Maximum people', '1,200');
  await press('Save');
  await see('Is "1,200" thousands or a decimal? Write 1200 or 1,2.');
  await type('Maximum people', '1 200');
  await press('Save');
  await see('Location added');

  const { items } = await plant.office.admin.get('/locations?q=canteen');
  expect(items).toMatchObject([{ lat: 52.587, lng: 19.68, maxPersons: 1200 }]);
});
