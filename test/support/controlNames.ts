/** Names of controls, and paths of controls to press, for the builders' default records. */
export const TASK_ROW = /^Cleaning, Glass in Living room, /;
export const CHECK_BUTTON = 'Complete Cleaning, Glass in Living room';
export const ENTRY_ROW = /^Cleaning, Glass in Living room, \d+:\d+/;
export const OPEN_TANK = ['Tanks', /^Living room, /];
export const OPEN_AREA = [...OPEN_TANK, /^Glass, /];
export const OPEN_TASK = [...OPEN_AREA, /^Cleaning, /];
export const SAVE_FAILURE = "Couldn't save, try again";
