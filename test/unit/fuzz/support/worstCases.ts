const SRT_HEAD = '1\n00:00:00,000 --> 00:00:00,100\n';
const CSV_HEAD = 'Time,RPM\n0,1400\n';
const VBO_HEAD = '[column names]\ntime rpm\n[data]\n120000.00 1400\n';
const GPX_HEAD = '<gpx><trk><trkseg><trkpt lat="1" lon="2"><time>2026-06-14T12:00:00Z</time>';
const GPX_TAIL = '</trkpt></trkseg></trk></gpx>';
const NMEA_HEAD = '$GPRMC,,V,,,,,,,,,,N*53\n';

const fillLine = (text) => text.repeat(250_000 / text.length);
const joinRows = (rowCount, formatRow) => Array.from({ length: rowCount }, (_, index) => formatRow(index)).join('');

/** A file is its head, a text that repeats up to the chosen size, and its tail. */
export const WORST_CASES = {
  'only spaces': ['', ' ', 'x'],
  'only opening angle brackets': ['', '<a'],
  'only Unicode line separators': ['x', '\u2028'],
  'SRT without line ends': [SRT_HEAD, '[rpm: 1] '],
  'SRT with an endless first block': [SRT_HEAD, 'text\n'],
  'SRT with huge numbers': [SRT_HEAD, `[rpm: ${'9'.repeat(300)}] [lean: 0.${'9'.repeat(9000)}]\n`],
  'SRT with one repeated block': ['', `${SRT_HEAD}[last_lap_start_ms: 0] [last_lap_ms: 9] [flash: 1]\n`],
  'SRT that spans 23 hours': [`${SRT_HEAD}[rpm: 1]\n23:00:00,000 --> 23:00:00,100\n[rpm: 1]`, '\n'],
  'CSV without line ends': [CSV_HEAD, '1,'],
  'CSV of empty rows': [CSV_HEAD, '\r\n'],
  'CSV of empty cells': [CSV_HEAD, `${fillLine(',')}\n`],
  'CSV with a huge header': [`Time${',RPM (('.repeat(15_000)}\n`, '0,1\n'],
  'CSV with an unclosed quote': [`${CSV_HEAD}"`, '1,2\n'],
  'CSV with misplaced quotes': [CSV_HEAD, `${fillLine('"a')}\n`],
  'CSV with huge numbers': [CSV_HEAD, `1,${fillLine('9')}\n`],
  'CSV with huge times': [CSV_HEAD, `${fillLine('9')}:0,1\n`],
  'CSV with a huge date': [`Date,${'1 a'.repeat(30_000)}\n${CSV_HEAD}`, '# a: b\n'],
  'CSV that spans 23 hours': [`${CSV_HEAD}82800,1400\n`, '# comment\n'],
  'CSV with alternating beacon markers': [
    `Time,Lat,Lon\n${joinRows(2000, (index) => `${index / 10},1,${1 + index / 1e5}\n`)}`,
    `# Beacon Markers: ${fillLine('1 190 ')}\n`,
  ],
  'CSV with overlapping laps': [
    `# Recording duration: 1 s\n${CSV_HEAD}`,
    joinRows(5000, (index) => `# Lap ${index}: 80000.000 s from -80000.000 s timed manual\n`),
  ],
  'CSV of zero bytes': [`${CSV_HEAD}${'\n'.repeat(300)}`, '\0'],
  'CSV of headers': ['', 'Time,RPM,Lat,Lon\n'],
  'VBO without line ends': [VBO_HEAD, '1 '],
  'VBO of empty lines': [VBO_HEAD, '\n'],
  'VBO with endless column names': ['[column names]\n', `${fillLine('name ')}\n`, '[data]\n1\n'],
  'VBO of section names': [VBO_HEAD, '[a]\nb\n'],
  'GPX of damaged points': [`${GPX_HEAD}</trkpt>`, '<trkpt>\0'],
  'GPX with deep nesting': [GPX_HEAD, '<a>'],
  'GPX with an unclosed tag': [`${GPX_HEAD}<a `, 'b="c" '],
  'GPX with an unclosed quote': [`${GPX_HEAD}<a b="`, '>'],
  'GPX with unmatched quotes': [GPX_HEAD, `<a "><a '/>`],
  'GPX with an unclosed comment': [`${GPX_HEAD}<!--`, '<a>'],
  'GPX with an unclosed CDATA section': [`${GPX_HEAD}<![CDATA[`, ']>'],
  'GPX with many attributes': ['<gpx>', `<trkpt ${joinRows(25_000, (index) => `a${index}="1" `)}/>`, '</gpx>'],
  'GPX with many names': [GPX_HEAD, joinRows(5000, (index) => `<a${index}>1</a${index}>`), GPX_TAIL],
  'GPX with recursive entities': ['<!DOCTYPE gpx [<!ENTITY a "&a;&a;">]><gpx>', '<desc>&a;&#0;</desc>', '</gpx>'],
  'NMEA without line ends': [`${NMEA_HEAD}$GPRMC`, ','],
  'NMEA of sentence starts': [NMEA_HEAD, '$'],
  'NMEA of malformed sentences': [NMEA_HEAD, '$GPRMC,,,,,,,,,,,,,,,,,,,,,,,,*00\n'],
};
