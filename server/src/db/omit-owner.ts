/** Returns a row without its `userId`, which the app never receives. */
export function omitOwner<Row extends { userId: string }>({
  userId: _userId,
  ...fields
}: Row): Omit<Row, 'userId'> {
  return fields;
}
