import { makeObservable, observableRef, runInAction } from 'mobx';
import { createRowId, type Database } from '../db/database';
import {
  deleteFavourite,
  insertFavourite,
  listFavourites,
  renameFavourite,
} from '../db/favourites';
import type { Favourite } from '../db/schema/favourites';
import type { Clock } from '../ports/clock';
import type { AnyTool, FormValues } from '../runs/tool';
import { findTool } from '../tools/registry';

export type ListedFavourite = Omit<Favourite, 'tool'> & { tool: AnyTool };

export class FavouritesStore {
  favourites: ListedFavourite[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    makeObservable(this, { favourites: observableRef });
  }

  find(tool: AnyTool, target: string): ListedFavourite | undefined {
    return this.favourites.find(
      (favourite) => favourite.tool === tool && favourite.target === target,
    );
  }

  async load(): Promise<void> {
    const favourites = (await listFavourites(this.database)).flatMap((favourite) => {
      const tool = findTool(favourite.tool);
      return tool ? [{ ...favourite, tool }] : [];
    });
    runInAction(() => {
      this.favourites = favourites;
    });
  }

  async add(tool: AnyTool, target: string, params: FormValues): Promise<void> {
    const createdAt = new Date(this.clock.now());
    await insertFavourite(this.database, {
      id: createRowId(),
      tool: tool.id,
      target,
      params,
      label: target,
      createdAt,
    });
    await this.load();
  }

  async rename(id: string, label: string): Promise<void> {
    await renameFavourite(this.database, id, label);
    await this.load();
  }

  async remove(id: string): Promise<void> {
    await deleteFavourite(this.database, id);
    await this.load();
  }
}
