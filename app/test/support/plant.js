import startNetwork from './network';
import openOffice, { SITE } from './office';
import { phone } from './phone';
import startServer from './server';

/** Gives the file's tests a running plant, with the phone standing at the site and the network up. */
export default function plantForTests() {
  const plant = {};
  let server;

  beforeAll(async () => {
    server = await startServer();
    plant.office = await openOffice(server.url);
  });

  beforeEach(async () => {
    plant.network = await startNetwork(server.url);
    phone.fix = SITE;
    // The server is the stand-in, and these tests are of the real device paths.
    phone.storage.set('simulation', JSON.stringify({ position: 'real', biometrics: false }));
  });

  afterEach(() => {
    jest.restoreAllMocks();
    plant.network.stop();
  });

  afterAll(() => server.stop());
  return plant;
}
