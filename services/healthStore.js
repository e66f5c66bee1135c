/**
 * A `kind` is 'weight', 'protein' or 'water', and a `value` is in kg, g or ml. `write`, `delete`,
 * `deleteAll` and `read` are called only for the kinds that `getAccess` lists.
 *
 * @typedef {object} HealthStore
 * @property {'Apple Health'|'Health Connect'} name
 * @property {() => Promise<boolean>} isAvailable
 * @property {() => Promise<boolean>} requestAccess Shows the permission prompt. Resolves to whether
 *   the user allowed anything.
 * @property {() => Promise<{ readableKinds: string[], writableKinds: string[] }>} getAccess
 * @property {(kind: string, value: number, options: { at: string, entryId: string, version: number }) => Promise<string>} write
 *   Resolves to the sample id. An entry has one sample, which a greater `version` replaces.
 * @property {(kind: string, entryId: string) => Promise<void>} delete Also resolves if the entry has
 *   no sample. It takes the entry id, because a write that timed out returned no sample id.
 * @property {(kind: string) => Promise<void>} deleteAll Deletes every sample that this app wrote.
 * @property {(kind: string, since: Date) => Promise<Array<{ id: string, value: number, at: string }>>} read
 *   Resolves to all samples of other apps from `since` on.
 */

export {};
