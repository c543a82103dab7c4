export interface PagePicker {}

export const expoPagePicker: PagePicker = {};
