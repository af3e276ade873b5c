import { client } from '../../src/api/client';
import { createOpenLibrary } from '../../src/api/openLibrary';

test('at most three requests leave in a second', async () => {
  jest.useFakeTimers();
  const get = jest.spyOn(client, 'get').mockResolvedValue({ status: 404 });
  const source = createOpenLibrary({ api: '', covers: '' });
  for (let work = 0; work < 9; work++) {
    source.synopsis(`/works/OL${work}W`);
  }
  await jest.advanceTimersByTimeAsync(1000);
  expect(get).toHaveBeenCalledTimes(3);
  await jest.advanceTimersByTimeAsync(2000);
  expect(get).toHaveBeenCalledTimes(9);
});
