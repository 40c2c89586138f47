import { calculateBill } from '@saoek/engine/boq/bill.js';
import { useMemo } from 'react';
import { useListQuery } from '../../../hooks/useRecords';
import { readSettings } from '../services/estimateSettings';
import { listItems } from '../services/itemRepository';
import { findOutdated, listSourceIds, loadSources } from '../services/sourceRepository';

const NO_SOURCES = [];

/** Queries a project's items in order. An item keeps its identity across reloads until it changes or moves. */
export function useItems(projectId) {
  return useListQuery('boqItems', ['sorted', projectId], (database) => listItems(database, projectId));
}

/** Returns the `bill` of `items`, the `sourcesQuery` and its `sources`, and the outcome of `findOutdated`. */
export function useEstimate(project, items) {
  const { markup, knownLineKeys } = useMemo(() => readSettings(project.inputs), [project.inputs]);
  const bill = useMemo(() => calculateBill(items, markup), [items, markup]);
  const sourceIds = useMemo(() => listSourceIds(items).sort(), [items]);
  const sourcesQuery = useListQuery('projects', ['sources', sourceIds], (database) => loadSources(database, sourceIds));
  const sources = sourcesQuery.data ?? NO_SOURCES;
  const outdated = useMemo(() => findOutdated(items, sources, knownLineKeys), [items, sources, knownLineKeys]);
  return { project, items, bill, sourcesQuery, sources, ...outdated };
}
