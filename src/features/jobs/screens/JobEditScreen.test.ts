import {screen, waitFor} from '@testing-library/react-native';
import {aCustomer, aJob, aPayment, TODAY} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';
import {SAMPLE_PHOTO_URI} from '@ustapad/dev/phone/standIns/photoPicker';

const customer = aCustomer({name: 'Ali Demir'});
const customerId = customer.id;
const boilerJob = aJob({
  customerId,
  description: 'Boiler repair',
  amount: 50_000,
});

async function open(control, records = {}) {
  const app = await launchApp({
    book: {customers: [customer], ...records},
    now: () => Date.parse(`${TODAY}T12:00`),
  });
  app.device.setOnline(false);
  await app.press(/Ali Demir/);
  await app.press(control);
  return app;
}

async function fillNewJob() {
  const app = await open('Add job');
  await app.fill('Amount', '120');
  await app.fill('Description', 'Tap washer');
  return app;
}

function photosOnPhone(app) {
  return [...app.device.disk.photos.values()].flatMap(files => [
    ...files.keys(),
  ]);
}

describe('a job', () => {
  it('is repeated and paid in five taps from the list', async () => {
    const app = await open('Add job', {jobs: [boilerJob]});

    await app.press('Boiler repair · $500.00');
    await app.press('In full');
    await app.press('Save');

    await app.see('Job and payment saved');
  });

  it('groups its amount as it is typed', async () => {
    const app = await open('Add job');

    await app.fill('Amount', '1250');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,250');
  });

  it('shows the balance that it will leave as its amount is typed', async () => {
    const app = await open('Add job', {jobs: [boilerJob]});

    await app.fill('Amount', '120,5');

    await app.see('Balance after this: $620.50');
  });

  it('counts a quick due date from its own date', async () => {
    const app = await fillNewJob();
    await app.press('Date');
    await app.press('Monday, March 1, 2027');

    await app.press('15 days');
    await app.press('Save');

    await app.press('Jobs');
    await app.see(/Due Mar 16, 2027/);
  });

  it('corrects the balance when its amount is corrected', async () => {
    const app = await open(/^Boiler repair/, {jobs: [boilerJob]});

    await app.fill('Amount', '450');
    await app.press('Save');

    await app.findByLabelText('Balance: $450.00');
  });

  it('comes back with Undo after it is deleted', async () => {
    const app = await open(/^Boiler repair/, {jobs: [boilerJob]});
    await app.press('Delete');
    await app.see('No jobs or payments yet');

    await app.press('Undo');

    await app.findByLabelText('Balance: $500.00');
  });

  it('stays in the form when the phone cannot save it', async () => {
    const app = await fillNewJob();
    app.device.storage.isFull = true;

    await app.press('Save');

    await app.see(/This device could not save/);
    expect(app.getByDisplayValue('Tap washer')).toBeOnTheScreen();
  });

  it('is still an opening balance after a correction', async () => {
    const app = await open(/^Boiler repair/, {
      jobs: [{...boilerJob, kind: 'opening'}],
    });

    await app.fill('Amount', '450');
    await app.press('Save');

    await app.see('Opening balance saved');
  });

  it('offers the whole credit when it is a refund', async () => {
    const app = await open('Refund', {
      payments: [aPayment({customerId, amount: 8000})],
    });

    expect(await app.findByLabelText('Amount')).toHaveDisplayValue('80.00');
  });
});

describe('photos', () => {
  it('are marked as waiting while the phone is offline', async () => {
    const app = await fillNewJob();
    await app.press('Take a photo');
    await app.findByLabelText(/^Photo 1 of 1/);
    await app.press('Save');

    await app.press(/^Tap washer/);

    await app.findByLabelText('Photo 1 of 1, Waiting to upload');
    expect(photosOnPhone(app)).toHaveLength(1);
  });

  it('stop at ten', async () => {
    const app = await open('Add job');
    app.services.photoPicker.result = {
      status: 'picked',
      uris: Array(12).fill(SAMPLE_PHOTO_URI),
    };
    await app.press('Take a photo');

    await app.press('From gallery');

    await app.see('A job can have 10 photos at most.');
    expect(photosOnPhone(app)).toHaveLength(10);
  });

  it('say so when they have not reached this phone', async () => {
    const job = {...boilerJob, photoKeys: [crypto.randomUUID()]};

    const app = await open(/^Boiler repair/, {jobs: [job]});

    await app.findByLabelText(/has not reached this device yet/);
  });

  it('leave the phone when they are removed before saving', async () => {
    const app = await fillNewJob();
    await app.press('Take a photo');
    await app.press('Take a photo');

    await app.press('Remove photo 2');
    await app.press('Save');

    await app.press('Jobs');
    await app.see(/1 photo/);
    await waitFor(() => expect(photosOnPhone(app)).toHaveLength(1));
  });

  it('leave the phone when the form is discarded', async () => {
    const app = await open('Add job');
    await app.press('Take a photo');
    await app.findByLabelText(/^Photo 1 of 1/);

    await app.press('Back');
    await app.press('Discard');

    await waitFor(() => expect(photosOnPhone(app)).toEqual([]));
  });

  it('open in a viewer that goes on to the next', async () => {
    const app = await open('Add job');
    await app.press('Take a photo');
    await app.press('Take a photo');
    await app.press(/^Photo 1 of 2/);

    await app.press('Next photo');

    await app.see('Photo 2 of 2');
  });

  it('lead to the settings when the camera is not allowed', async () => {
    const app = await open('Add job');
    app.services.photoPicker.result = {status: 'denied'};

    await app.press('Take a photo');
    await app.press('Open settings');

    expect(app.services.links.timesSettingsOpened).toBe(1);
  });
});

describe('when the app is killed while photos are being added', () => {
  async function killDuringSecondPhoto() {
    const app = await fillNewJob();
    await app.press('Take a photo');
    const camera = jest.fn(() => new Promise(() => undefined));
    app.services.photoPicker.fromCamera = camera;
    await app.press('Take a photo');
    await waitFor(() => expect(camera).toHaveBeenCalled());
    return app.restart();
  }

  it('the next start returns to the form as it was', async () => {
    const app = await killDuringSecondPhoto();

    await app.findByDisplayValue('Tap washer');
    await app.findByLabelText(/^Photo 1 of 1/);
  });

  it('what was typed after the last photo is kept too', async () => {
    const app = await fillNewJob();
    await app.press('Take a photo');
    await app.findByRole('button', {name: 'Save', disabled: false});
    await app.fill('Notes', 'Bring a longer hose');
    app.device.setInFront(false);

    const restarted = await app.restart();

    await restarted.findByDisplayValue('Bring a longer hose');
  });

  it('saving the form leads to its customer', async () => {
    const app = await killDuringSecondPhoto();

    await app.press('Save');

    await app.findByLabelText('Balance: $120.00');
  });

  it('discarding the form leaves nothing of it on the phone', async () => {
    const app = await killDuringSecondPhoto();
    await app.findByDisplayValue('Tap washer');

    await app.press('Back');
    await app.press('Discard');

    await waitFor(() => expect(photosOnPhone(app)).toEqual([]));
    expect([...app.device.disk.entries.values()].join()).not.toContain(
      'Tap washer',
    );
  });
});
