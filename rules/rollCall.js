const collator = new Intl.Collator();
const compare = (a, b) => (a === b ? 0 : collator.compare(a, b));

/** Everyone who is checked in, from the board's rows, so that a device can call the roll without a connection. */
export const rollCallOf = (boardRows) =>
  boardRows
    .flatMap((row) =>
      row.permits.flatMap((work) =>
        work.people.map((person) => ({
          permitId: work.id,
          permitNumber: work.number,
          locationId: row.id,
          locationName: row.name,
          areaId: row.areaId,
          area: row.area,
          musterPoint: row.musterPoint,
          ...person,
        })),
      ),
    )
    .sort(
      (a, b) => compare(a.area, b.area) || compare(a.companyName, b.companyName) || compare(a.name, b.name),
    );
