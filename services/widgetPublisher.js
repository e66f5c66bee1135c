/**
 * @typedef {object} WidgetPublisher
 * @property {(timeline: Array<{ startsAt: string, props: object }>) => Promise<void>} publishTimeline
 *   Replaces the timeline (see buildWidgetTimeline) that the widgets follow while the app is closed.
 */

export {};
