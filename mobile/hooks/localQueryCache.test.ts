import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { listDeclarations } from '@/lib/db/declarationRepository';
import { listSites } from '@/lib/db/siteRepository';
import { registerCleanup } from '@/test/cleanup';
import { addEntry, addSite, TODAY } from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';
import { waitUntil } from '@/test/waitUntil';

import { LOCAL_QUERY_KEY, readLocalResult, refreshOnChange } from './localQueryCache';

async function observeQuery({ account: { database } }, read) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  refreshOnChange(database, queryClient);
  const observer = new QueryObserver(queryClient, {
    queryKey: [LOCAL_QUERY_KEY],
    queryFn: () => readLocalResult(database, read),
  });
  registerCleanup(observer.subscribe(() => undefined));
  await observer.refetch();
  return async function getSettledValue() {
    // The refresh's reads are queued ahead of this one.
    await new Promise((resolve) => setTimeout(resolve));
    await database.read(async () => undefined);
    await new Promise((resolve) => setTimeout(resolve));
    return observer.getCurrentResult().data.value;
  };
}

test('a query is read again after a write to a table of its subquery', async () => {
  const phone = await createOfflinePhone();
  const siteId = await addSite(phone);
  const getSettledValue = await observeQuery(phone, listSites);

  await addEntry(phone, siteId);

  expect(await getSettledValue()).toMatchObject([{ lastEntryDate: TODAY }]);
});

test('a query is not read again after a write to other tables', async () => {
  const phone = await createOfflinePhone();
  const read = jest.fn((db) => listDeclarations(db));
  const getSettledValue = await observeQuery(phone, read);
  read.mockClear();

  await addSite(phone);
  await getSettledValue();

  expect(read).not.toHaveBeenCalled();
});

test('queries are read again in order of priority', async () => {
  const phone = await createOfflinePhone();
  const { database } = phone.account;
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  refreshOnChange(database, queryClient);
  let readPriorities = [];
  for (const priority of ['low', 'normal', 'high']) {
    const read = (db) => listSites(db).finally(() => readPriorities.push(priority));
    const observer = new QueryObserver(queryClient, {
      queryKey: [LOCAL_QUERY_KEY, priority],
      queryFn: () => readLocalResult(database, read),
      meta: { priority },
    });
    registerCleanup(observer.subscribe(() => undefined));
    await observer.refetch();
  }
  readPriorities = [];

  await addSite(phone);
  await waitUntil(() => readPriorities.length >= 3);

  expect(readPriorities.slice(0, 3)).toEqual(['high', 'normal', 'low']);
});
