import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { applyRecordChange, DatabaseContext } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import { openDatabase } from '../services/database/openDatabase';
import { QueryState } from './common/QueryState';

/** Opens the database `fileName`, and keeps the query cache in step with its writes. */
export function DatabaseProvider({ fileName, children }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['database', fileName],
    queryFn: () => openDatabase(services, fileName),
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
    retry: false,
  });
  const database = query.data;
  useEffect(() => database?.subscribe((change) => applyRecordChange(queryClient, change)), [database, queryClient]);

  return <QueryState query={query}>{() => <DatabaseContext value={database}>{children}</DatabaseContext>}</QueryState>;
}
