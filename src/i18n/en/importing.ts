export const importing = {
  formats: {
    'kindle-clippings': 'Kindle clippings',
    'kindle-notebook': 'Kindle app notebook',
    readwise: 'Readwise',
    koreader: 'KOReader',
    goodreads: 'Goodreads library',
    spreadsheet: 'Spreadsheet',
  },
  whereToFind: {
    'kindle-clippings':
      'Connect your Kindle to a computer and copy My Clippings.txt from its “documents” folder.',
    'kindle-notebook':
      'In the Kindle app, open a book’s annotations and export them. You get an HTML file.',
    readwise: 'At readwise.io/export, choose CSV.',
    koreader: 'Under Tools, open Export highlights and choose JSON.',
    goodreads:
      'On the website, go to My Books, Import and export, Export Library.',
    spreadsheet:
      'Name the columns Quote, Book, Author, Page, Tags or Comment, and save it as “CSV UTF-8”.',
  },
  lostToLimit_one:
    'The publisher’s clipping limit cost you {{count, number}} highlight.',
  lostToLimit_other:
    'The publisher’s clipping limit cost you {{count, number}} highlights.',
  skipped: {
    bookmark: 'A bookmark, not a quote',
    empty: 'No text to quote, as when a picture is highlighted',
    clippingLimit: 'Withheld by the publisher’s clipping limit',
    leftover: 'Already part of another highlight of the same passage',
    noteDraft: 'An earlier draft of a note',
    heading: 'A chapter heading, not a quote',
    discarded: 'You discarded it in Readwise',
    privateNote:
      'A private note, kept out of the review so that no link shows it',
    noTitle: 'A row with no title',
    extraCells:
      'A row with more cells than the header. Put text that holds the separator in quotation marks',
    unreadable: 'A damaged or incomplete record',
    garbled: 'Some of its characters are damaged in the file',
    badDate: 'Not a date. The rest of its row comes in',
    badRating: 'Not a rating from 0 to 5. The rest of its row comes in',
    badNumber: 'Not a number. The rest of its row comes in',
    badKind: 'Not one of the six kinds, so the quote’s kind was guessed',
    tooLong: 'Too long for its field. Only what fits comes in',
    otherReview: 'Another review of a book that you already reviewed',
  },
  notices: {
    dayFirst:
      'Dates such as {{example}} were read with the day first. If that’s wrong, write them as year-month-day.',
    monthFirst:
      'Dates such as {{example}} were read with the month first. If that’s wrong, write them as year-month-day.',
    unknownColumns: 'These columns are not imported: {{names}}.',
  },
  errors: {
    tooLarge:
      'This file is larger than {{max, number}} MB. Split it and import each part.',
    unreadable:
      'This file couldn’t be opened. Save it to your phone and choose it again.',
    encoding:
      'This file is in an encoding that Frasario can’t read, so its text would come out like “{{word}}”. Save it again as UTF-8 (in Excel: Save As, “CSV UTF-8”).',
    damaged:
      'This file is damaged or cut short, so its accents would come out like “{{word}}”. Copy or export it again, or open it in a text editor and save it as UTF-8.',
    controlCodes:
      'This file is full of control characters: it isn’t text, or it is in an encoding that Frasario can’t read. Save it again as UTF-8 (in Excel: Save As, “CSV UTF-8”).',
    workbook:
      'This is a workbook or a ZIP archive. Save the sheet as “CSV UTF-8”, or unzip the archive, and import that file.',
    unknownKind:
      'Frasario doesn’t know this kind of file. It reads exports from Kindle, Readwise, KOReader and Goodreads, and a “CSV UTF-8” sheet with a column named Quote.',
    empty:
      'This file is empty: it holds no quotes or books. Try exporting it again.',
    brokenJson:
      'This file is not valid JSON: it was cut short or edited. Export it from KOReader again.',
    noQuoteColumn:
      'No column is named Quote. Give that name to the one that holds your quotes. Not recognized: {{names}}.',
  },
};
