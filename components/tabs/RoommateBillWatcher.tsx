export function RoommateBillWatcher(): null {
  return null;
}
