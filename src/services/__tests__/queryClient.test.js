import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { RESOURCES } from '../../constants/resources';
import { ApiError, ERROR_CODES } from '../errors';
import { createQueryClient, invalidateResources } from '../queryClient';
import { defineFullListQuery, defineQuery } from '../queryDefinitions';

const DEFINITION = { path: '/people', resources: [RESOURCES.users] };

let apiClient;
let queryClient;

beforeEach(() => {
  apiClient = { get: jest.fn() };
  queryClient = createQueryClient(apiClient);
});

afterEach(() => queryClient.clear());

test('a change during a query’s first fetch refetches it', async () => {
  apiClient.get.mockResolvedValueOnce({ isCurrent: false }).mockResolvedValue({ isCurrent: true });
  const observer = new QueryObserver(queryClient, defineQuery(DEFINITION));
  const unsubscribe = observer.subscribe(() => {});

  invalidateResources(queryClient, [RESOURCES.users]);

  await waitFor(() => expect(observer.getCurrentResult().data).toEqual({ isCurrent: true }));
  unsubscribe();
});

test('a full list holds the items of every page', async () => {
  apiClient.get
    .mockResolvedValueOnce({ items: ['Ana'], nextCursor: 'next' })
    .mockResolvedValueOnce({ items: ['Li'], nextCursor: null });

  expect(await queryClient.fetchQuery(defineFullListQuery(DEFINITION))).toEqual(['Ana', 'Li']);
});

test('a record that the user may no longer read leaves the cache', async () => {
  const query = { ...defineQuery(DEFINITION), staleTime: 0 };
  apiClient.get
    .mockResolvedValueOnce({ id: 'ana' })
    .mockRejectedValue(new ApiError({ code: ERROR_CODES.notFound, status: 404 }));
  await queryClient.prefetchQuery(query);

  await queryClient.prefetchQuery(query);

  expect(queryClient.getQueryData(query.queryKey)).toBeUndefined();
});
