import { bookingRoutes } from "@gym/contract/booking/bookings";
import { everyDay } from "@gym/contract/gyms/openHours";
import { GYM_FILE, gymFileRoutes } from "@gym/contract/office/gymImport";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { useTestServer } from "#test/server";
import { addDays, localDayAt } from "#platform/time/localDay";

const { client, server } = await useTestServer();

const HEADER =
  "code,name,area,lat,lng,time_zone,capacity,hours,closed_dates,facilities";
const ROW =
  'A1,Café Gym,渋谷,35.658,139.702,Asia/Tokyo,40,"Mo-Fr 06:00-24:00; Sa,Su 08:00-02:00",2030-01-01 2030-01-02,golf nail';
const plainRow = (code, more = {}) =>
  Object.values({
    code,
    name: "Gym",
    area: "Area",
    lat: 1,
    lng: 2,
    zone: "Asia/Tokyo",
    capacity: 10,
    hours: "24/7",
    closed: "",
    facilities: "",
    ...more,
  }).join();
const file = (...rows) => [HEADER, ...rows].join("\n");

const upload = (content, query = {}, charset = "utf-8") =>
  client.send(gymFileRoutes.importGyms, {
    body: Buffer.from(content),
    query,
    headers: { "content-type": `text/csv; charset=${charset}` },
  });
const preview = async (content, charset) =>
  (await upload(content, { dryRun: true }, charset)).body;
const gymWith = (code) =>
  server.services.directory.all().find((gym) => gym.code === code);

test("a preview shows each gym as understood, and changes nothing", async () => {
  const weekend = { open: "08:00", close: "02:00" };
  expect(await preview(file(ROW))).toEqual({
    created: 1,
    updated: 0,
    changes: [],
    bookingsAffected: 0,
    bookings: [],
    rows: [
      {
        code: "A1",
        name: "Café Gym",
        area: "渋谷",
        address: "",
        doorNote: "",
        lat: 35.658,
        lng: 139.702,
        timeZone: "Asia/Tokyo",
        capacity: 40,
        openHours: {
          ...everyDay({ open: "06:00", close: "24:00" }),
          sat: weekend,
          sun: weekend,
        },
        closedDates: ["2030-01-01", "2030-01-02"],
        facilities: ["machines", "nail", "golf"],
        notes: [],
      },
    ],
  });
  expect(gymWith("A1")).toBeUndefined();
});

test.each([
  [
    "a BOM, CRLF and empty rows",
    `\uFEFF${HEADER}\r\n\r\n${ROW}\r\n,,,,,,,,,\r\n`,
  ],
  [
    "a title and loose headers",
    `Our "gyms, 2030\n\n${HEADER.toUpperCase().replaceAll("_", " ").replaceAll(",", ", ")}\n${ROW}`,
  ],
  [
    "semicolons and decimal commas",
    `${HEADER.replaceAll(",", ";")}\nA1;Café Gym;渋谷;35,658;139,702;Asia/Tokyo;40,0;"Mo-Fr 06:00-24:00; Sa,Su 08:00-02:00";2030/1/1 2.1.2030;Nail Golf`,
  ],
  [
    "tabs and an extra column",
    `memo\t${HEADER.replaceAll(",", "\t")}\n\tA1\tCafé Gym\t渋谷\t35.658\t139.702\tAsia/Tokyo\t４０\tMo-Fr 06:00-24:00; Sa,Su 08:00-02:00\t2030-01-01 2030-01-02\tgolf nail`,
  ],
])("%s read like a clean file", async (_, content) => {
  expect(await preview(content)).toEqual(await preview(file(ROW)));
});

test("text is decoded as the upload names it, and never garbled", async () => {
  const japanese = iconv.encode(
    file(plainRow("E1", { name: "ジム表参道①" })),
    "shift_jis",
  );
  const western = iconv.encode(
    file(plainRow("E1", { name: "Käthe’s €1 Gym" })),
    "windows-1252",
  );
  expect((await preview(japanese, "Shift_JIS")).rows[0].name).toBe(
    "ジム表参道①",
  );
  expect((await preview(western, "windows-1252")).rows[0].name).toBe(
    "Käthe’s €1 Gym",
  );
  for (const [content, charset] of [
    [japanese, "utf-8"],
    [japanese, "windows-1252"],
    [western, "utf-8"],
    [file(ROW), "windows-1252"],
    [file(ROW), "shift_jis"],
  ]) {
    expect(await preview(content, charset)).toMatchObject({
      code: "garbled_text",
      message: expect.stringContaining("Row 2"),
    });
  }
});

test.each([
  [plainRow("B2", { lat: 95 }), "Row 3, column lat: Enter 90 or less."],
  [
    plainRow("B2", { capacity: "1.000" }),
    "Row 3, column capacity: “1.000” is not clearly a whole number.",
  ],
  [
    plainRow("B2", { closed: "01/02/2030" }),
    "Row 3, column closed_dates: “01/02/2030” could be day-first",
  ],
  [
    plainRow("B2", { facilities: "sauna" }),
    "Row 3, column facilities: “sauna” is not a facility.",
  ],
  [
    plainRow("B2", { zone: "Tokyo" }),
    "Row 3, column time_zone: Use an IANA time zone",
  ],
  [plainRow("B1"), "Row 3, column code: Row 2 has the same code."],
  [
    plainRow("B2", { facilities: "golf,nail" }),
    "Row 3, column 11: This cell has no header.",
  ],
  [
    plainRow("B2", { name: '"Gym' }),
    "Row 3 has a quotation mark that is never closed.",
  ],
])("%s refuses the whole file", async (row, message) => {
  const { status, body } = await upload(file(plainRow("B1"), row));
  expect([status, body.message]).toEqual([
    422,
    expect.stringContaining(message),
  ]);
  expect(gymWith("B1")).toBeUndefined();
});

test.each([
  ["a later quoted name", '"Gym', '"Other, Ltd"'],
  ["a later name that ends in a mark", '"Gym', 'Other 12"'],
])("an unclosed quotation mark above %s is refused", async (_, name, later) => {
  const rows = ["", plainRow("Q1", { name }), plainRow("Q2", { name: later })];
  expect((await preview(file(...rows))).message).toBe(
    "Row 3 has a quotation mark that is never closed.",
  );
});

test("quotation marks that swallow nothing are text", async () => {
  const names = ['The "Loft"', '"Loft" East', '"""Loft"", West"'];
  const rows = names.map((name, n) => plainRow(`Q${n}`, { name }));
  expect((await preview(file(...rows))).rows.map(({ name }) => name)).toEqual([
    'The "Loft"',
    '"Loft" East',
    '"Loft", West',
  ]);
});

test("200,000 empty lines are passed over, and still count as rows", async () => {
  const gap = "\r\n".repeat(200_000);
  expect((await preview(file(ROW, gap))).created).toBe(1);
  expect((await preview(file(ROW, gap + ROW))).message).toContain("Row 200003");
});

test("a preview lists each field that would change, and a column left out changes nothing", async () => {
  const gym = await client.makeGym({ code: "P1", address: "1-2-3 Ebisu" });
  const older = await client.call(gymFileRoutes.exportGyms);
  await client.call(locationAdminRoutes.changeLocation, {
    params: { id: gym.id },
    body: { closedDates: ["2030-05-05"], doorNote: "Second floor" },
  });
  expect(await preview(older)).toMatchObject({
    created: 0,
    updated: 1,
    changes: [
      {
        code: "P1",
        fields: [
          { column: "door_note", from: "Second floor", to: "" },
          { column: "closed_dates", from: "2030-05-05", to: "" },
        ],
      },
    ],
  });
  await upload(file(plainRow("P1")));
  expect(gymWith("P1")).toMatchObject({
    name: "Gym",
    address: "1-2-3 Ebisu",
    doorNote: "Second floor",
  });
  await upload(`${HEADER},Address\n${plainRow("P1")},4-5-6 Ebisu`);
  expect(gymWith("P1").address).toBe("4-5-6 Ebisu");
});

test("a code in another case, or without its zeros, means the gym that has it", async () => {
  const rowsWith = (...codes) => file(...codes.map((code) => plainRow(code)));
  await upload(rowsWith("T-01", "0012", "07", "007"));
  expect((await upload(rowsWith("t-01", "12"))).body).toMatchObject({
    created: 0,
    updated: 0,
    rows: [
      { code: "T-01" },
      { code: "0012", notes: [expect.stringContaining("“12” was taken for")] },
    ],
  });
  expect((await preview(rowsWith("12", "0012"))).created).toBe(1);
  expect((await preview(rowsWith("7"))).message).toContain("07, 007");
  expect((await preview(rowsWith("n1", "N1"))).message).toContain("same code");
  await expect(client.makeGym({ code: "t-01" })).rejects.toThrow("code_taken");
});

test("a file past the limits, or without a column, is refused", async () => {
  expect((await upload("x".repeat(GYM_FILE.mostBytes + 1))).status).toBe(413);
  expect((await upload(file(...Array(5001).fill("x")))).body.code).toBe(
    "too_many_rows",
  );
  expect((await upload("")).body.code).toBe("no_header");
  expect(
    (await upload(file(ROW).replace("closed_dates", "holidays"))).body.message,
  ).toContain("Row 1, column closed_dates");
});

test("importing again updates, adds booths and never removes one", async () => {
  await upload(file(plainRow("C1", { facilities: "golf nail" })));
  expect(
    (
      await upload(
        file(
          plainRow("C1", {
            name: "Renamed",
            facilities: "golf golf",
            hours: "by appointment",
          }),
        ),
      )
    ).body,
  ).toMatchObject({ created: 0, updated: 1 });
  expect(gymWith("C1")).toMatchObject({
    name: "Renamed",
    openHours: everyDay("24h"),
  });
  expect(gymWith("C1").facilities.map(({ type }) => type)).toEqual([
    "machines",
    "nail",
    "golf",
    "golf",
  ]);
});

test("an import that would cancel bookings gives their total and waits for confirmation", async () => {
  const date = addDays(localDayAt("Asia/Tokyo", server.clock.now()).date, 2);
  const rows = (closed) =>
    file(
      ...["D1", "D2"].map((code) =>
        plainRow(code, { closed, facilities: "golf" }),
      ),
    );
  await upload(rows(""));
  for (const code of ["D1", "D2"]) {
    await client.call(bookingRoutes.book, {
      as: await client.makeMember(),
      body: {
        locationId: gymWith(code).id,
        type: "golf",
        startAt: `${date}T10:00:00+09:00`,
      },
    });
  }
  expect(await preview(rows(date))).toMatchObject({
    bookingsAffected: 2,
    bookings: ["D1", "D2"].map((code) => ({ locationId: gymWith(code).id })),
  });
  expect((await upload(rows(date))).body).toMatchObject({
    code: "bookings_affected",
    count: 2,
  });
  expect(gymWith("D1").closedDates).toEqual([]);
  await upload(rows(date), { confirm: true });
  expect(gymWith("D2").closedDates).toEqual([date]);
});

test("hours in the ways that people type them on OpenStreetMap import, with what was left out", async () => {
  const typed = [
    "Mo-Fr 06:30-21:00; Sa-Su,PH 10:00-17:00",
    "PH,Mo-Su 05:00-22:00",
    "Mo-Fr 09:00-21:00; Su,PH off",
    "Mo-Sa 09:00-21:00; PH unknown",
    "Mo-Su 07:00 - 23:59",
    "05:30-23:00",
    "Mo-Fr 07:00-21:00, Sa, Su 10:00-15:00",
    "Tu 08:00-12:10, 16:00-20:30; Th 09:00-12:00,14:00-19:00",
    "Mo-Fr 15:00-21:00, We 09:00-17:00+",
    "Mo-Su,PH 00:00-24:00,00:00-24:00+",
    'Mo-Fr 09:00-19:00; Sa "nach Absprache"',
    '"Nur mit Termin"',
    "Di 09:00-10:30; Di 18:00-19:30, Do 18:00-19:30",
    "täglich",
  ];
  const rows = typed.map((hours, index) =>
    plainRow(`node/${index}`, {
      zone: "Europe/Berlin",
      hours: `"${hours.replaceAll('"', '""')}"`,
    }),
  );
  const { status, body } = await upload(file(...rows));
  expect([status, body.created]).toEqual([200, typed.length]);
  expect(body.rows[0].notes).toEqual([expect.stringContaining("PH")]);
});

test("an export runs no formula and imports again unchanged", async () => {
  for (const name of [
    "=1+1",
    "'=quoted",
    "-5 Gym",
    'Line\nbreak, "quotes"; more',
    "<b>Two\r\n=2+2;,\r=3+3",
  ])
    await client.makeGym({ name, lat: -33.9 });
  const before = server.services.directory.all();
  const exported = await client.call(gymFileRoutes.exportGyms);
  expect(exported).toContain(`"'=1+1"`);
  expect(exported).not.toMatch(/(^|,)"[=+@-]/m);
  expect((await upload(exported)).body).toMatchObject({
    created: 0,
    updated: 0,
  });
  expect(server.services.directory.all()).toEqual(before);
});
