import { aManifest, aSection } from '@test/fixtures';
import { renderInApp, signIn } from '@test/render';
import { NO_ANSWER, refusal, stubServer, type Request } from '@test/server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Image, Linking, Platform } from 'react-native';
import { UploadsHost } from '@/components/uploads/UploadsHost';
import { deviceTable } from '@/device/deviceTable';
import { unsentWork } from '@/session/parts';
import { signOut } from '@/session/signOut';
import { pickFiles, type PickedFile, type PickOptions } from '@/uploads/pickFiles';
import { useRecoveredPick } from '@/uploads/recoveredPicks';
import { cancelUpload, waitForUploads } from '@/uploads/uploads';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

// Jest has Node's FormData, and axios has already taken note of it, so the phone's must say what it is.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
Object.assign(FormData.prototype, { [Symbol.toStringTag]: 'FormData' });

const picker = jest.mocked(ImagePicker) as any;
const HEADS = { jpeg: '\xff\xd8\xff', png: '\x89PNG\r\n', heic: '\0\0\0\0ftypheic', pdf: '%PDF-' };

/** A stand-in file holds its format's signature, then its size in words. */
function aFile(format: keyof typeof HEADS, width = 0, height = 0) {
  const file = new File(Paths.cache, `${Math.random()}`);
  file.write(Uint8Array.from(Buffer.from(`${HEADS[format]} ${format} ${width} ${height}`, 'latin1')));
  return file.uri;
}
const contentOf = (uri: string) => Buffer.from(new File(uri).bytesSync()).toString('latin1').split(' ').slice(1);
const measure = (uri: string) => ({ width: Number(contentOf(uri)[1]), height: Number(contentOf(uri)[2]) });
const chosen = (...uris: string[]) => ({
  assets: uris.map((uri) => ({ uri, fileName: 'Città.HEIC', name: 'Menù.pdf' })),
});
const queuedCopies = () => new Directory(Paths.document, 'uploads', 'user-id');

let received: { params: any; part: any; content: string }[];
let server: ReturnType<typeof stubServer>;
let decoding: { now: number; most: number };

function receive({ params, data }: Request) {
  const [part] = data.getParts();
  received.push({ params, part, content: contentOf(part.uri).join(' ') });
  return { id: params.id, sectionId: null };
}

beforeEach(async () => {
  received = [];
  decoding = { now: 0, most: 0 };
  server = stubServer({ 'POST /files': receive });
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  jest.spyOn(Image, 'getSize').mockImplementation(async (uri) => measure(uri));
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri: any): any => {
    let size = measure(uri);
    decoding.most = Math.max(decoding.most, ++decoding.now);
    const saveAsync = async ({ format }: any) => ({ uri: aFile(format, size.width, size.height) });
    const context = {
      resize: (next: typeof size) => ((size = next), context),
      renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      release: () => decoding.now--,
    };
    return context;
  });
  await signIn(aManifest({ sections: [aSection({ key: 'news', type: 'content' })] }));
});

async function pick(options: PickOptions, source?: string) {
  let picking!: Promise<PickedFile[]>;
  await act(async () => void (picking = pickFiles(options)));
  if (source) fireEvent.press(await screen.findByLabelText(source));
  return act(() => picking) as unknown as Promise<PickedFile[]>;
}
const arrival = (files: PickedFile[]) => act(() => waitForUploads(files.map(({ id }) => id)));

test('a 12 MP HEIC from the camera goes as a 2,560 px JPEG in a multipart form, under the id that the picker gave', async () => {
  picker.launchCameraAsync.mockResolvedValue(chosen(aFile('heic', 3024, 4032)));
  renderInApp(<UploadsHost />);
  const files = await pick({ kind: 'photos', sectionId: 'news-id' }, 'Camera');
  await arrival(files);

  const [{ params, part, content }] = received;
  expect(content).toBe('jpeg 1920 2560');
  expect(params).toEqual({ id: files[0].id, section: 'news-id', name: expect.stringMatching(/^Photo .+\.jpg$/) });
  expect(part).toMatchObject({ fieldName: 'file', type: 'image/jpeg' });
  expect(part.uri).toContain(queuedCopies().uri);
  expect(server.requests.find(({ route }) => route === 'POST /files')?.headers).toMatchObject({
    Authorization: 'Bearer access-1',
  });
  await waitFor(() => expect(queuedCopies().list()).toEqual([]));
});

test('many photos are shrunk one at a time, none is enlarged, and a PNG stays a PNG', async () => {
  const photos = [
    aFile('png', 5120, 2000),
    aFile('heic', 800, 600),
    aFile('jpeg', 8000, 6000),
    aFile('jpeg', 640, 480),
  ];
  picker.launchImageLibraryAsync.mockResolvedValue(chosen(...photos));
  jest.mocked(ImageManipulator.manipulate).mockClear();
  await arrival(await pick({ kind: 'photos', max: Infinity, source: 'library' }));

  expect(received.map(({ content }) => content)).toEqual([
    'png 2560 1000',
    'jpeg 800 600',
    'jpeg 2560 1920',
    'jpeg 640 480',
  ]);
  expect(received.map(({ params }) => params.name)).toEqual(['Città.png', 'Città.jpg', 'Città.jpg', 'Città.jpg']);
  expect(ImageManipulator.manipulate).toHaveBeenCalledTimes(3);
  expect(decoding).toEqual({ now: 0, most: 1 });
});

test.each([
  ['Camera', 'The camera is turned off'],
  ['Photo library', 'Photo access is turned off'],
])('denied access to the %s is explained, with a button to the settings', async (source, title) => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  picker.launchImageLibraryAsync.mockRejectedValue(new Error('Missing photo library permission'));
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  renderInApp(<UploadsHost />);

  expect(await pick({ kind: 'photos' }, source)).toEqual([]);
  expect(await screen.findByText(title)).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Open settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('whoever waits for a PDF hears why it was refused, and later that it was cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(chosen(aFile('pdf')) as any);
  server.routes['POST /files'] = () => refusal(422, 'damaged_file', { detail: 'It is cut off' });
  const [{ id }] = await pick({ kind: 'pdf' });
  await expect(waitForUploads([id])).rejects.toThrow('“Menù.pdf” was not uploaded. It is cut off');
  cancelUpload(id);
  await expect(waitForUploads([id])).rejects.toMatchObject({ code: 'cancelled' });
});

test('a Wi-Fi’s sign-in page does not pass for an arrival', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(chosen(aFile('pdf')) as any);
  server.routes['POST /files'] = jest.fn(receive).mockReturnValueOnce('<html>Welcome, guest</html>' as any);
  await arrival(await pick({ kind: 'pdf' }));
  expect(received).toHaveLength(1);
});

test('a file that is still queued counts as unsent work, and a sign-out removes its bytes', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(chosen(aFile('pdf')) as any);
  server.routes['POST /files'] = () => NO_ANSWER;
  await pick({ kind: 'pdf' });
  expect(await unsentWork('user-id')).toEqual(['1 unsent file']);
  expect(queuedCopies().list()).toHaveLength(1);
  await signOut();
  expect(queuedCopies().exists).toBe(false);
});

(Platform.OS === 'android' ? describe : () => undefined)('when Android ends the app during a pick', () => {
  test('the photo is queued at the next launch, and handed once to the draft that asked', async () => {
    picker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
    void pickFiles({ kind: 'photos', source: 'camera', sectionId: 'news-id', purpose: 'cover:1' });
    await waitFor(async () => expect(await deviceTable('preferences', 'user-id').list()).toHaveLength(1));

    picker.getPendingResultAsync.mockResolvedValue(chosen(aFile('jpeg', 640, 480)));
    const onPicked = jest.fn();
    const Draft = () => (useRecoveredPick('cover:1', onPicked), (<UploadsHost />));
    renderInApp(<Draft />);
    await waitFor(() => expect(received).toHaveLength(1));
    await waitFor(() =>
      expect(onPicked.mock.calls).toEqual([[[expect.objectContaining({ id: received[0].params.id })]]]),
    );
    expect(await deviceTable('preferences', 'user-id').list()).toEqual([]);
  });
});
