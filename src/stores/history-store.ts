import { makeObservable, observableRef, runInAction } from 'mobx';
import type { Database } from '../db/database';
import {
  deleteAllHistoryRows,
  deleteHistoryRow,
  findHistoryRow,
  listHistoryRows,
} from '../db/history';
import { decodeName } from '../net/host';
import { normalizeTypedText } from '../net/parsed';
import {
  decodeHistoryEntry,
  decodeHistoryItem,
  type HistoryEntry,
  type HistoryItem,
} from '../runs/history-entry';
import type { AnyTool } from '../runs/tool';
import { findTool } from '../tools/registry';

const RECENT_COUNT = 5;

export type ListedRun = HistoryItem & { tool: AnyTool };

export class HistoryStore {
  /** Newest first, without their results. */
  runs: ListedRun[] = [];

  constructor(private readonly database: Database) {
    makeObservable(this, { runs: observableRef });
  }

  get recents(): ListedRun[] {
    return this.runs.slice(0, RECENT_COUNT);
  }

  /** A null `toolId` matches every tool. */
  filterRuns(toolId: string | null, searchText: string): ListedRun[] {
    const query = normalizeTypedText(searchText).toLowerCase();
    return this.runs.filter(
      (run) =>
        (toolId === null || run.toolId === toolId) &&
        (run.target.toLowerCase().includes(query) || decodeName(run.target).includes(query)),
    );
  }

  async load(): Promise<void> {
    const runs = (await listHistoryRows(this.database)).flatMap((row) => {
      const tool = findTool(row.tool);
      return tool ? [{ ...decodeHistoryItem(row), tool }] : [];
    });
    runInAction(() => {
      this.runs = runs;
    });
  }

  async loadEntry(tool: AnyTool, id: string): Promise<HistoryEntry | null> {
    const row = await findHistoryRow(this.database, id);
    return row ? decodeHistoryEntry(tool, row) : null;
  }

  async remove(id: string): Promise<void> {
    await deleteHistoryRow(this.database, id);
    await this.load();
  }

  async clear(): Promise<void> {
    await deleteAllHistoryRows(this.database);
    await this.load();
  }
}
