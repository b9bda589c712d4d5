export const alignment = {
  title: 'Road line',
  previewTitle: 'Check the road line',
  notSaved: 'Not saved yet',
  unavailable: 'Only the project’s administrators change the road line.',
  offline: 'You are offline. Changing the road line needs a connection.',
  introduction: {
    title: 'Let the GPS fill in the km',
    message: 'Upload the line of the road once, and nobody has to guess a kilometre point again.',
    file: {title: 'Choose the line', message: 'A KML, KMZ, GeoJSON or GPX file of up to 20 MB.'},
    posts: {
      title: 'Add kilometre posts',
      message: 'Optional. With them, the km matches the signs on the road.',
    },
    automatic: {
      title: 'Records get their km',
      message: 'And the side of the road, even without signal.',
    },
  },
  chooseFile: 'Choose a file',
  unnamedFile: 'Chosen file',
  change: 'Change',
  replace: 'Replace',
  reading: 'Reading the file…',
  downloading: 'The road line is not on this phone yet. It arrives with the next sync.',
  save: 'Save road line',
  saved: 'Road line saved',
  savedMessage: 'Phones get it with their next sync.',
  replacementNote: 'This replaces the current road line. Existing records keep their km.',
  map: 'Map of the road line',
  direction: 'The km increases',
  directions: {
    north: 'To the north',
    northeast: 'To the north-east',
    east: 'To the east',
    southeast: 'To the south-east',
    south: 'To the south',
    southwest: 'To the south-west',
    west: 'To the west',
    northwest: 'To the north-west',
  },
  flip: 'Flip direction',
  calibration: 'Calibrated with',
  calibratedByPosts: '{{value}} posts',
  calibratedByRange: 'Project’s km range',
  stale: {
    title: 'The project’s km range has changed',
    message: 'This line still uses the old range. Replace it with the same file to update it.',
  },
  removal: {
    title: 'Remove the road line?',
    message: 'Agents will have to type the km of new records. Existing records keep theirs.',
    done: 'Road line removed',
  },
  routes: {
    title: 'Which one is your road?',
    caption: 'The file has branches, two carriageways or separate roads. Choose one to check it.',
    numberedName: 'Option {{number}}',
  },
  posts: {
    title: 'Kilometre posts',
    source: {none: 'Optional, for an exact km', file: 'From the file', pasted: 'Pasted'},
    add: 'Paste',
    instructions: 'Copy the rows of a spreadsheet, one post per row, and paste them here.',
    columns: 'Km, latitude, longitude',
    hint: 'These replace any posts in the file.',
  },
  issues: {
    title_one: '{{count}} post disagrees',
    title_other: '{{count}} posts disagree',
    caption: 'Check the km and the coordinates in your list of posts.',
    used: 'Used',
    unused: 'Left out',
    off_line: 'More than 100 m from the line.',
    out_of_order: 'Not between the previous post and the next.',
    spacing: 'More than 100 m from where its neighbours put it.',
  },
  fix: {
    chooseFile: 'Choose another file',
    editPosts: 'Correct the posts',
    editRange: 'Edit the km range',
    retry: 'Retry',
  },
  errors: {
    previewFailed: 'The file could not be checked',
    position: 'Look near {{position}}.',
    unsupported_format: {
      title: 'This file cannot be read',
      message: 'It is damaged or in another format. Export it as KML, KMZ, GeoJSON or GPX.',
    },
    no_line: {
      title: 'The file has no line',
      message: 'It has only points or areas. Draw the road as a path and export that.',
    },
    too_large: {
      title: 'The file is too large',
      message: 'The limit is 20 MB, uncompressed. Export only the road, without images.',
    },
    too_many_vertices: {
      title: 'The line has too many points',
      message: 'The limit is 200,000. Simplify the line, or export only the contract’s stretch.',
    },
    invalid_coordinates: {
      title: 'The coordinates are not degrees',
      message: 'They may be UTM. Export the file again in latitude and longitude (WGS 84).',
    },
    gap: {
      title: 'The line has a gap',
      message: 'Two parts of the road are {{distance}} apart. Draw the missing piece.',
    },
    branch: {
      title: 'The lines form a network',
      message: 'There are too many branches, or a loop. Delete the lines that are not your road.',
    },
    overlap: {
      title: 'The line runs back along itself',
      message: 'One place would have two km, as in a round trip. Keep one direction only.',
    },
    route_required: {
      title: 'The file has several routes',
      message: 'Choose the route of your road first.',
    },
    invalid_posts: {
      title: 'The posts cannot be read',
      message: 'Paste up to 5,000 rows, each with a km, a latitude and a longitude.',
      lineMessage:
        'Line {{lineNumber, identifier}}, “{{text}}”, is not a km, a latitude and a longitude in degrees. Correct it or delete it.',
    },
    posts_off_line: {
      title: 'The posts are not on this line',
      message:
        'Fewer than two are within 100 m of it. Check that they belong to this road, and that latitude and longitude are not swapped.',
    },
    posts_inconsistent: {
      title: 'The posts do not fit the line',
      message:
        'Half or more disagree with the distances along it. Check that they are in km, not metres, and that their numbering does not restart.',
    },
    calibration_required: {
      title: 'The starting km is unknown',
      message: 'Paste at least two kilometre posts, or give the project its first and last km.',
    },
    range_mismatch: {
      title: 'The line does not match the km range',
      message:
        'The line is {{distance}} long, but the project covers km {{range}}. Correct the range, cut the line to that stretch, or paste kilometre posts.',
    },
  },
  current: {
    prompt: 'Which km am I at?',
    recent: 'You are at km {{km}}',
    past: 'You were at km {{km}}',
    detail: '{{time}} · GPS ±{{meters}} m',
    too_far: {title: 'You are off this road', detail: 'More than {{meters}} m from the road line.'},
    inaccurate: {
      title: 'The GPS is not accurate enough',
      detail: 'It is off by more than {{meters}} m. Tap to try again.',
    },
    noFix: {title: 'No GPS signal', detail: 'Tap to try again under open sky.'},
    switchedOff: {title: 'Location is switched off', detail: 'Turn it on, then tap here.'},
    denied: {title: 'Location is not allowed', detail: 'Tap to allow it.'},
  },
};
