import { serializeMultipart } from './multipart';

afterEach(() => jest.restoreAllMocks());

test('appends a file that is not an instance of Blob unchanged', () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockReturnValue();
  const expoFile = { name: 'photo.jpg', bytes: jest.fn() };

  serializeMultipart({ image: expoFile });

  expect(append).toHaveBeenCalledWith('image', expoFile);
});

test('omits null and undefined fields', () => {
  const form = serializeMultipart({
    jobId: 'job',
    itemId: null,
    takenAt: undefined,
  });

  expect([...form.keys()]).toEqual(['jobId']);
});
