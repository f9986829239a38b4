import {listCardHolders} from '../../src/database/cardHolders';
import {api} from '../../src/redux/api';
import {holdersApi} from '../../src/redux/holdersApi';
import {cancelImport, enqueueFiles} from '../../src/redux/importThunks';
import {startApp} from '../../src/startApp';
import {createIncomingFile} from '../support/incomingFile';
import {createPhone} from '../support/renderApp';
import {buildDriverFile} from '../transfer/fixtures';

const FILES = [1, 2, 3].map(number => createIncomingFile(`${number}.ddd`, buildDriverFile(number)));

async function startStore() {
  const {services, database} = await createPhone();
  const {store} = await startApp(services);
  jest.useFakeTimers({advanceTimers: true});
  return {store, database};
}

afterEach(() => jest.useRealTimers());

describe('the import state', () => {
  it('reloads the card data once per batch', async () => {
    const {store, database} = await startStore();
    await store.dispatch(api.endpoints.getCardHolders.initiate());
    const querySpy = jest.spyOn(database, 'query');

    await store.dispatch(enqueueFiles(FILES));
    await jest.advanceTimersByTimeAsync(100);

    expect(querySpy.mock.calls.filter(([sql]) => sql.includes('ORDER BY surname'))).toHaveLength(1);
  });

  it('resolves cancelImport only after the batch has stopped', async () => {
    const {store} = await startStore();
    store.dispatch(enqueueFiles(FILES));

    await store.dispatch(cancelImport());

    expect(store.getState().import).toMatchObject({batchStatus: 'idle', results: []});
  });

  it('discards the results of a deleted card holder', async () => {
    const {store, database} = await startStore();
    await store.dispatch(enqueueFiles(FILES));
    const [holder] = await listCardHolders(database);

    await store.dispatch(holdersApi.endpoints.deleteCardHolder.initiate(holder.id));

    expect(store.getState().import).toMatchObject({
      fileCount: 2,
      results: [{fileName: '2.ddd'}, {fileName: '3.ddd'}],
    });
  });
});
