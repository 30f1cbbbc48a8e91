import {createEmitter, type Unsubscribe} from '../lib';
import type {SqlStorage} from './connection';
import {openDatabase, type Database} from './database';
import {readLocal, writeLocal, type LocalKey} from './localValues';

/** An account's id, or null for the signed-out profile. */
export type ProfileId = string | null;

/** Each profile has a file of its own, so that accounts never mix. */
export interface Profiles {
  /** The signed-out profile's file, which also holds device-wide values. */
  device: Database;
  active(): Promise<ProfileId>;
  open(id: ProfileId): Promise<Database>;
  /** Starts the app again on another profile. */
  switchTo(id: ProfileId): Promise<void>;
  onSwitch(listener: () => void): Unsubscribe;
  /** Deletes an account's file. Switch away from it first. */
  remove(id: string): Promise<void>;
}

const ACTIVE_PROFILE: LocalKey<ProfileId> = {
  name: 'activeProfile',
  scope: 'device',
  initial: null,
};

const fileOf = (id: ProfileId): string =>
  id === null ? 'turnsplit.db' : `${id}.db`;

export async function openProfiles(storage: SqlStorage): Promise<Profiles> {
  const opened = new Map<ProfileId, Promise<Database>>();
  const switches = createEmitter();

  function open(id: ProfileId): Promise<Database> {
    const database =
      opened.get(id) ?? storage.open(fileOf(id)).then(openDatabase);
    opened.set(id, database);
    database.catch(() => opened.delete(id));
    return database;
  }

  const device = await open(null);
  return {
    device,
    open,
    active: () => readLocal(device, ACTIVE_PROFILE),
    async switchTo(id) {
      await device.write(tx => writeLocal(tx, ACTIVE_PROFILE, id));
      switches.emit();
    },
    onSwitch: switches.on,
    async remove(id) {
      await (await open(id)).close();
      opened.delete(id);
      await storage.remove(fileOf(id));
    },
  };
}
