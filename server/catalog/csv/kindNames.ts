/** On their own, so that the command's help loads none of the importer. */
export const KIND_NAMES = ['regions', 'centers', 'plans', 'add-ons'] as const;

export type KindName = (typeof KIND_NAMES)[number];
