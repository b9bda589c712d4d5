import {createFakeClock} from '../../../dev/fakes/memory/clock';
import {createFakeDevice} from '../../../dev/fakes/memory/device';
import {createFormState} from '../../domain/form/formState';
import type {PositionFix} from '../../platform';
import {createFormStore} from './formStore';
import {captureFromCamera, importFromGallery, type CaptureTarget} from './photoCapture';

const OFFICE = {lat: 19.4326, lng: -99.1332};
const ROAD = {lat: 19.3052, lng: -99.7431};
const YESTERDAY = '2026-02-28T16:00:00.000Z';

function setUp(overrides: Partial<CaptureTarget> = {}) {
  const clock = createFakeClock();
  const device = createFakeDevice({clock, settings: {position: OFFICE}});
  const store = createFormStore(
    createFormState(
      {fields: [], locale: 'en-GB', vertices: []},
      {
        recordId: 'record',
        projectId: 'project',
        templateVersionId: 'version',
        createdAt: YESTERDAY,
        values: {},
        photos: [],
        rawText: {},
      },
    ),
  );
  const target: CaptureTarget = {
    services: device,
    store,
    userId: 'user',
    fieldKey: 'photos',
    quality: 'high',
    hasLocationAccess: true,
    onProgress: () => {},
    ...overrides,
  };
  return {clock, device, store, target, getPhotos: () => store.getState().form.photos};
}

describe('captureFromCamera', () => {
  it('records the capture time and position', async () => {
    const {clock, store, target, getPhotos} = setUp();
    await captureFromCamera(target);
    await store.waitForTasks();
    expect(getPhotos()).toMatchObject([{...OFFICE, takenAt: new Date(clock.now()).toISOString()}]);
  });

  it.each([
    ['high', 1920],
    ['low', 1280],
  ] as const)('scales a photo of %s quality to %d px', async (quality, width) => {
    const {target, getPhotos} = setUp({quality});
    await captureFromCamera(target);
    expect(getPhotos()).toMatchObject([{width}]);
  });

  it('adds the photo without waiting for a fix', async () => {
    const {device, target, getPhotos} = setUp();
    device.settings.position = 'pending';
    await captureFromCamera(target);
    expect(getPhotos()).toHaveLength(1);
  });

  it('adds the position when the fix arrives after the photo', async () => {
    const {clock, device, store, target, getPhotos} = setUp();
    let resolveFix: (fix: PositionFix) => void = () => {};
    device.geolocation.getCurrentPosition = () => new Promise(resolve => (resolveFix = resolve));
    await captureFromCamera(target);
    resolveFix({...ROAD, accuracyMeters: 5, timestamp: clock.now()});
    await store.waitForTasks();
    expect(getPhotos()).toMatchObject([ROAD]);
  });

  it('takes a fresh fix when the camera was open for 10 minutes', async () => {
    const {clock, device, store, target, getPhotos} = setUp();
    const {takePhoto} = device.images;
    device.images.takePhoto = async () => {
      await clock.advance(600_000);
      device.settings.position = ROAD;
      return takePhoto();
    };
    await captureFromCamera(target);
    await store.waitForTasks();
    expect(getPhotos()).toMatchObject([ROAD]);
  });

  it('holds a Submit while it waits for a fix', async () => {
    const {clock, device, store, target} = setUp();
    const onTasksFinished = jest.fn();
    device.settings.position = 'pending';
    await captureFromCamera(target);
    void store.waitForTasks().then(onTasksFinished);
    await clock.advance(2999);
    expect(onTasksFinished).not.toHaveBeenCalled();
  });

  it('holds a Submit for at most 3 seconds when no fix arrives', async () => {
    const {clock, device, store, target} = setUp();
    device.settings.position = 'pending';
    await captureFromCamera(target);
    await clock.advance(3000);
    await expect(store.waitForTasks()).resolves.toBeUndefined();
  });

  it('adds nothing when the camera is cancelled', async () => {
    const {device, target, getPhotos} = setUp();
    device.images.cameraQueue.push(null);
    await captureFromCamera(target);
    expect(getPhotos()).toEqual([]);
  });
});

describe('importFromGallery', () => {
  const yesterdaysImage = {captureMetadata: {takenAt: YESTERDAY, position: ROAD}};

  it("keeps an image's own time and position", async () => {
    const {device, target, getPhotos} = setUp();
    device.images.galleryQueue.push([yesterdaysImage]);
    await importFromGallery(target, 20);
    expect(getPhotos()).toMatchObject([{...ROAD, takenAt: YESTERDAY}]);
  });

  it("never gives an image without EXIF data the device's time or position", async () => {
    const {target, getPhotos} = setUp();
    await importFromGallery(target, 20);
    expect(getPhotos().map(({takenAt, lat}) => [takenAt, lat])).toEqual([[undefined, undefined]]);
  });

  it('drops the position when location is denied', async () => {
    const {device, target, getPhotos} = setUp({hasLocationAccess: false});
    device.images.galleryQueue.push([yesterdaysImage]);
    await importFromGallery(target, 20);
    expect(getPhotos().map(photo => photo.lat)).toEqual([undefined]);
  });

  it('keeps the other images when one cannot be stored', async () => {
    const {device, target, getPhotos} = setUp();
    let writeCount = 0;
    device.files.failWrite = () => ++writeCount === 2;
    device.images.galleryQueue.push([{}, {}, {}]);
    await expect(importFromGallery(target, 20)).rejects.toMatchObject({code: 'storageFull'});
    expect(getPhotos()).toHaveLength(2);
  });
});
