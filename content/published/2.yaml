# Written by `npm run content:publish`. Never edit this file.

version: 2
checksums:
  free: e96d775592ce4dc98fd1b07290b6a86cf9979e8515c6980f3694d3b3d5103f46
  full: 949edfa61b505024a1d51157cb5d07310d2bd83052f428b2b7966901dcc3fe7e
freeQuestionIds:
  - legal-framework-01
  - youth-protection-31
  - vocational-system-32
  - vocational-system-31
  - suitability-27
  - training-roles-21
  - training-regulation-03
  - youth-representation-25
  - school-cooperation-28
  - applicant-selection-40
  - training-contract-44
  - rights-and-duties-26
  - pay-and-leave-36
  - motivation-and-feedback-22
  - probation-25
  - probation-26
  - probation-27
  - probation-28
  - probation-29
  - probation-30
  - learning-objectives-33
  - trainer-led-methods-31
  - communication-and-conflict-01
  - assessment-44
  - exam-procedure-17
  - end-of-training-01
  - training-reference-01
  - further-training-01
  - cross-field-cases-66
  - cross-field-cases-67
questions:
  training-benefits-25: {type: MC_MULTI, key: [a, b], options: ["591244", cd8a2b, 9c7137, d80ab2, "304108"]}
  training-benefits-20: {type: MC_MULTI, key: [a, b], options: [795e12, 6726d3, 998ee7, 64f023, 69fbd9]}
  training-benefits-24: {type: MC_SINGLE, key: [a], options: [b947cb, 2c41a1, fda3ee, 7fb683]}
  training-benefits-18: {type: MC_MULTI, key: [a, b], options: [5ea748, "312895", "060976", ff1379, 4e4189]}
  training-benefits-17: {type: CLOZE, key: [Anlage- und Sachkosten, Personalkosten, Sonstige Kosten, Personalkosten], options: [40b30b, "935087", b80cda, 06ea17]}
  training-benefits-02: {type: MC_SINGLE, key: [a], options: [d38f7c, f0087b, e3b9b0, b20ce1, f91b98]}
  training-benefits-19: {type: MC_MULTI, key: [a, b], options: [bc319e, 06dbce, fb37f8, d1b045, 980bb5]}
  training-benefits-07: {type: MC_MULTI, key: [a, b], options: [0e4c68, 935cbc, b403fd, 9fbde1, a89e6a, a332d7]}
  training-benefits-08: {type: MC_MULTI, key: [a, b], options: [e07fa5, 6ca66f, 75bd9e, 0bbb8e, c6eb95]}
  training-benefits-21: {type: MC_SINGLE, key: [a], options: [d93140, 0220d4, 1e6847, 3ab26d, 87874f]}
  training-benefits-22: {type: MC_MULTI, key: [a, b], options: [f837ad, d9c03d, acba7b, 3a2f08, ef7e5d]}
  training-benefits-23: {type: CLOZE, key: [der Betrieb, die Auszubildenden, die Gesellschaft], options: [10de41, 89b750, acc42a]}
  training-benefits-11: {type: NUMBERS, key: ["2", "3", "5"], options: [a6998d, 3117c4, fc7d6d, 623bed, b6f659, 040fa1]}
  training-benefits-12: {type: NUMBERS, key: ["1", "4", "5"], options: [b3e225, b23fa8, "107932", e9b93e, ea0c29, f6ca3b]}
  training-benefits-13: {type: MC_SINGLE, key: [a], options: [cf723a, f5dcdf, 9d39c1, "585413", 8ff2cd]}
  training-benefits-16: {type: MC_MULTI, key: [a, b], options: [e411e7, c03617, 8f76ca, 30f8ba, 78c86b, 4d5c56]}
  training-demand-23: {type: MC_SINGLE, key: [a], options: [825a10, dcf070, 6d2aa0, 5d57ee]}
  training-demand-24: {type: CLOZE, key: [Bruttopersonalbedarf, Nettopersonalbedarf, kleiner], options: ["112398", 54d5db, dcb576]}
  training-demand-22: {type: MC_MULTI, key: [a, b], options: [dabf07, f076e0, 0157bf, e31d9a, 8f1eba]}
  training-demand-15: {type: CLOZE, key: [Neubedarf, Ersatzbedarf, Minderbedarf, Ersatzbedarf], options: [167f44, d636fa, 6d65ed, adb845]}
  training-demand-01: {type: MC_SINGLE, key: [a], options: [64bd3b, cc2ea0, f0dacb, 540ede]}
  training-demand-03: {type: MC_MULTI, key: [a, b], options: [d04b27, a0a274, 96f067, f05b27, c31c00, e49f13]}
  training-demand-16: {type: MC_MULTI, key: [a, b], options: [b73922, 4705ad, aa394f, 63ffa9, d1411c]}
  training-demand-17: {type: MC_SINGLE, key: [a], options: [1cc073, 6a73f2, 94c323, 7a3a85]}
  training-demand-18: {type: MC_SINGLE, key: [a], options: ["523273", 146e9f, b9a41a, dce3a7, a10507]}
  training-demand-19: {type: MC_MULTI, key: [a, b], options: [e7d47d, e1afb6, 8bb2cb, "938748", 4fd4e1]}
  training-demand-21: {type: NUMBERS, key: ["2", "4", "5"], options: ["434654", 05113d, "597245", 8a93d1, "203083", bbf7f4]}
  training-demand-20: {type: MC_MULTI, key: [a, b], options: [1a621f, 3382f7, ddfb56, 1597ef, 3d2b33]}
  training-demand-11: {type: NUMBERS, key: ["1", "3", "4"], options: ["612245", 3bcacc, 80be56, "281511", 5ad1a1, 7ace79]}
  training-demand-14: {type: ORDER, key: [a, b, c, d, e, f], options: [e6ffe9, fc8621, 6d2aa0, "480379", 2df0e8, c2766c]}
  legal-framework-01: {type: ORDER, key: [a, b, c, d, e, f], options: [9b2514, 5eda0a, 23d5b1, aacd68, 6d5440, "284788"]}
  legal-framework-35: {type: MC_SINGLE, key: [a], options: ["335601", 0dbc97, 1bdeb1, 99a22c]}
  legal-framework-25: {type: MC_MULTI, key: [a, b], options: [db5fa1, db48d0, f9c45b, 10a77d, 24b30f]}
  legal-framework-23: {type: MC_SINGLE, key: [a], options: [5b5d4f, 4d52d6, 6ab53d, f91673]}
  legal-framework-24: {type: MC_MULTI, key: [a, b], options: [5700dc, b2e64f, "608045", cf9adf, 0a9289]}
  legal-framework-26: {type: MC_MULTI, key: [a, b], options: [f6c222, b5fa45, d1f8fd, edfb74, "000159"]}
  legal-framework-04: {type: MC_MULTI, key: [a, b], options: [05e610, 24c0a6, 39f694, 15672b, 25376b]}
  legal-framework-05: {type: MC_MULTI, key: [a, b, c], options: [48d2ef, dafb03, 878dfd, 91ab01, 86b14b, 56f385]}
  legal-framework-06: {type: CLOZE, key: [Berufsbildungsgesetz, Berufsbildungsgesetz, Arbeitszeitgesetz, Berufsbildungsgesetz], options: [7a5f76, d99826, 342b50, 1b6fa8]}
  legal-framework-28: {type: NUMBERS, key: ["1", "3", "6"], options: [30c299, "654617", e71736, "048035", da4962, 6d9075]}
  legal-framework-27: {type: MC_SINGLE, key: [a], options: [e6808b, "022368", 70c1a8, fdaa69, b4a674]}
  legal-framework-07: {type: MC_MULTI, key: [a, b], options: [71299b, 7bcbd0, a2d7cb, 5122bc, 5fd446, e75d36]}
  legal-framework-08: {type: CLOZE, key: [keine Pause, 30 Minuten, 45 Minuten], options: [6733bb, 34a88f, fc9140]}
  legal-framework-19: {type: NUMBERS, key: ["1", "2", "4"], options: [0128f4, e4ca54, 27508e, 72f225, 10a379, ab9aa2]}
  legal-framework-30: {type: MC_SINGLE, key: [a], options: [ddd6a9, 3acbd2, a0f686, 4bf483, 21bd24]}
  legal-framework-29: {type: MC_MULTI, key: [a, b], options: [7e50b6, 0c239b, ba34da, 6b353b, "819730"]}
  legal-framework-12: {type: ORDER, key: [a, b, c, d], options: [21f064, 5200bf, 31f257, 1dfa83]}
  legal-framework-14: {type: MC_SINGLE, key: [a], options: [f52edb, 75afb9, d5c450, e921ca, ffacda]}
  legal-framework-32: {type: MC_MULTI, key: [a, b], options: [ca5465, a1a172, 14473a, 6e93d0, 783cd6]}
  legal-framework-33: {type: MC_MULTI, key: [a, b], options: [12f902, f6d39d, 878c25, 3dfda6, b623c9]}
  legal-framework-31: {type: CLOZE, key: [sechs, acht], options: [6db7d8, f39592]}
  legal-framework-34: {type: MC_MULTI, key: [a, b], options: [e694b7, b2a65e, fd32f5, 22d7a3, 90b88e]}
  youth-protection-31: {type: MC_SINGLE, key: [a], options: [88b4e0, "338121", e61e90, eb47b4]}
  youth-protection-32: {type: CLOZE, key: ["15", "18"], options: [56a6b0, b7e2ea]}
  youth-protection-35: {type: MC_MULTI, key: [a, b], options: [151a5b, "161891", fb67a6, 2f3ef6, b3f6df]}
  youth-protection-33: {type: CLOZE, key: ["30", "60", "15"], options: [f32fda, ad8c7d, 4a2f5d]}
  youth-protection-40: {type: NUMBERS, key: ["2", "3"], options: [faf147, c72d89, 5bcf35, 96dfd5, 5981be]}
  youth-protection-46: {type: CLOZE, key: ["14", "12"], options: [ac1b5c, 8dbd23]}
  youth-protection-44: {type: MC_SINGLE, key: [a], options: [b73f7b, 1039e3, e51d69, f91e37]}
  youth-protection-48: {type: NUMBERS, key: ["1", "4", "5"], options: [59a429, 124e92, e46b0a, 6cea17, 72ee04, 3a1920]}
  youth-protection-34: {type: MC_SINGLE, key: [a], options: [7129a4, 4299b0, f49f54, 3b21d0, 53a01b]}
  youth-protection-36: {type: MC_MULTI, key: [a, b], options: [c16c5c, f5aea8, 5287d0, 5fb63c, 3b9c23]}
  youth-protection-39: {type: MC_SINGLE, key: [a], options: [e054e7, 4c68b8, dff7b8, 0d8b20, f6ac86]}
  youth-protection-03: {type: MC_MULTI, key: [a, b], options: [3456f9, f202fe, 2026dc, 0abb4b, b96665, bbbda9]}
  youth-protection-37: {type: MC_SINGLE, key: [a], options: [fdaa69, "022368", b439d4, e6808b, 241e6f]}
  youth-protection-05: {type: CLOZE, key: ["4", "6", "5", niemanden von ihnen], options: [6b638e, 082d6e, a544b4, f4ad1c]}
  youth-protection-06: {type: MC_MULTI, key: [a, b], options: [d73487, 5c95b6, 9d381c, ca2221, cea011, da7045]}
  youth-protection-07: {type: MC_SINGLE, key: [a], options: [a98fb8, a80178, e19ac0, 9f09d8, b3e330]}
  youth-protection-42: {type: MC_MULTI, key: [a, b], options: [fec4e6, "576368", f3d147, a083d3, 0498be]}
  youth-protection-08: {type: MC_MULTI, key: [a, b], options: [12199a, 35e2cf, 81db9c, 8dbad4, a77edc, 60378a]}
  youth-protection-10: {type: MC_MULTI, key: [a, b], options: [b21e29, 1cdeab, 7a1879, 83582e, 616ee0, ed2d84]}
  youth-protection-47: {type: MC_MULTI, key: [a, b], options: [fe3476, 99fad9, 77d5e9, 20d168, 46c519]}
  youth-protection-38: {type: MC_MULTI, key: [a, b], options: [202e59, a4a29c, 2ecf0c, f3e8dc, 1f11f7]}
  youth-protection-12: {type: MC_SINGLE, key: [a], options: [0330af, 9368da, 61541e, c3ff3d, "086513"]}
  youth-protection-13: {type: MC_MULTI, key: [a, b], options: [03c4ea, 0242d6, 77de40, 4cc2cc, bbb357]}
  youth-protection-26: {type: MC_MULTI, key: [a, b], options: [b5c874, ee8ca8, 01622f, 022c53, "883422", 8afada]}
  youth-protection-45: {type: MC_MULTI, key: [a, b], options: [cb210f, 8842fa, 0a3d65, c3735e, ed3519]}
  youth-protection-41: {type: MC_MULTI, key: [a, b], options: [12d182, "913773", 95d147, bcb51f, 2692ec]}
  youth-protection-43: {type: NUMBERS, key: ["1", "3", "5"], options: [82e53a, 637ace, c87fab, c64f39, f999c1]}
  youth-protection-18: {type: MC_SINGLE, key: [a], options: [a8b97c, 6f6520, 8c34e3, 5f246f, 137e8e]}
  youth-protection-22: {type: MC_MULTI, key: [a, b], options: [0ad764, b60304, a8cc2a, 1be940, "354363", 47f61d]}
  youth-protection-30: {type: ORDER, key: [a, b, c, d, e, f], options: [7c277f, "698928", c68b4f, 2b29f5, 278e5b, 7ad000]}
  vocational-system-32: {type: MC_SINGLE, key: [a], options: [9103a0, 9a16a6, "614226", f28bdd]}
  vocational-system-31: {type: CLOZE, key: [Betrieb, Berufsschule, Kammer, Kammer], options: [cc8321, d3df99, b5ba52, 5e89e9]}
  vocational-system-43: {type: MC_SINGLE, key: [a], options: ["659330", 76f797, "583941", 7ad0df]}
  vocational-system-41: {type: MC_MULTI, key: [a, b, c], options: ["853572", f808d8, cb99b3, e03f57, 9e07a8]}
  vocational-system-37: {type: MC_SINGLE, key: [a], options: [0cac1a, "669893", 997da5, "490790"]}
  vocational-system-34: {type: MC_MULTI, key: [a, b], options: [6e9299, fda289, 88a1ba, d8ca97, da540c]}
  vocational-system-01: {type: NUMBERS, key: ["2", "4", "6"], options: [415f24, a3a79a, b98a8f, 72b6b1, 8c2cc9, b7c6df]}
  vocational-system-03: {type: MC_MULTI, key: [a, b], options: [764d78, 3253f3, 582f5b, a2c56d, fc58eb, ff00d1]}
  vocational-system-04: {type: MC_SINGLE, key: [a], options: [0901af, 1d6cb6, b90d06, 3cade3]}
  vocational-system-02: {type: MC_MULTI, key: [a, b, c], options: [c89164, fcfa31, 1abbd0, 21dcfa, 2b5aa3, 3f9d89]}
  vocational-system-23: {type: MC_MULTI, key: [a, b], options: [9b7d25, "509035", bd0e33, 7af498, 735fdc, fadb77]}
  vocational-system-05: {type: MC_MULTI, key: [a, b], options: [dec675, e5e166, bcf9cb, 59fca5, adcbe7, 29c2ab]}
  vocational-system-44: {type: NUMBERS, key: ["2", "3", "5"], options: [3afd21, e6f689, c33566, acf834, 93e33f]}
  vocational-system-06: {type: MC_MULTI, key: [a, b], options: [d78f3b, f3a35f, eb0101, 153cb0, 6f0974, cf76dd]}
  vocational-system-33: {type: MC_SINGLE, key: [a], options: [217a58, f22f59, ddf4e6, 9096eb]}
  vocational-system-35: {type: MC_SINGLE, key: [a], options: [e72f6e, 954c1e, e5faeb, f67332]}
  vocational-system-36: {type: MC_MULTI, key: [a, b], options: [fe9558, 2750d7, 74a6fb, b64c8e, f7cbb2]}
  vocational-system-09: {type: MC_SINGLE, key: [a], options: [f50571, 811deb, faf5a1, 92a368]}
  vocational-system-10: {type: MC_MULTI, key: [a, b], options: [41f499, aa06d1, 36e877, 7acb1f, 5e7240, 8376c6]}
  vocational-system-38: {type: MC_MULTI, key: [a, b], options: [46810a, 5b601f, fa5d60, a645a4, 577ebf]}
  vocational-system-13: {type: MC_MULTI, key: [a, b, e], options: [0771a7, 60ba4e, 6cb33a, 89ffcb, 9bcc71, 1a9c0c]}
  vocational-system-39: {type: MC_MULTI, key: [a, b], options: [00e4b2, 32ad5a, d9594c, 8eb4d2, 4a8d8d]}
  vocational-system-42: {type: MC_MULTI, key: [a, b], options: [f335a8, e34529, "252918", eea0d9, 865f59]}
  vocational-system-21: {type: MC_MULTI, key: [a, b, f], options: ["128827", 8e8197, c653ac, 2a8c6c, 790ac9, 73a89b]}
  vocational-system-40: {type: MC_MULTI, key: [a, b], options: [119fe6, b7f2ef, f4f279, 84c5bc, 163eea]}
  vocational-system-19: {type: CLOZE, key: ["6", Lehrkräfte berufsbildender Schulen, eine beratende Stimme], options: [7ffbae, "896437", a3880d]}
  vocational-system-28: {type: NUMBERS, key: ["1", "3", "5"], options: [d6edc3, 2e7a51, 16637f, 28a4c6, eff1dc, 5712b4]}
  vocational-system-22: {type: CLOZE, key: [Berufsausbildungsvorbereitung, Fortbildung, keiner dieser Bereiche, Umschulung], options: [fbc6c1, a90804, b308a7, 4705e3]}
  vocational-system-24: {type: ORDER, key: [a, b, c, d, e], options: [10af71, 68f879, "082005", 9014d9, fb8210]}
  vocational-system-25: {type: CLOZE, key: [Fachschule, Berufsfachschule, Fachoberschule], options: [29ba9d, 8b9d4c, 9df462]}
  occupation-selection-19: {type: MC_SINGLE, key: [a], options: [4c4224, 1540b4, ee586a, d3f231]}
  occupation-selection-20: {type: MC_MULTI, key: [a, b], options: [d92c19, d01a25, 227a41, e416df, 6b6a99]}
  occupation-selection-21: {type: MC_SINGLE, key: [a], options: [0a1d03, 048a3c, a01cf5, 46318f]}
  occupation-selection-22: {type: MC_MULTI, key: [a, b], options: [93e33f, 4e1cd3, c89faa, a336e0, 049bab]}
  occupation-selection-01: {type: MC_MULTI, key: [a, b], options: [a1de5b, 388db9, 52807b, 2c0b6c, 0366cc, 62b4c4]}
  occupation-selection-23: {type: MC_MULTI, key: [a, b], options: [df0d9e, ca6f26, 96dd96, 88caec, e704df]}
  occupation-selection-24: {type: MC_MULTI, key: [a, b], options: [855abd, 510da1, 632ab8, bd9fae, 351fc7]}
  occupation-selection-16: {type: CLOZE, key: [Bundesagentur für Arbeit, Bundesinstitut für Berufsbildung, Kultusministerkonferenz], options: [00ef74, 6b8d17, d8f3ce]}
  occupation-selection-05: {type: MC_SINGLE, key: [a], options: [4d83da, 408e61, 505e7a, 34dc59, cf896a]}
  occupation-selection-04: {type: MC_MULTI, key: [a, b], options: [c760c7, e29249, 2c5cc4, c2eeec, dcc527, e5efe0]}
  occupation-selection-10: {type: MC_MULTI, key: [a, b], options: [42a0ef, 47f960, a33a56, 8e0059, 9b83f6, fa5f47]}
  occupation-selection-25: {type: NUMBERS, key: ["1", "5"], options: [98a809, 50208a, d06d5c, 946c39, 1567df]}
  occupation-selection-07: {type: MC_SINGLE, key: [a], options: [7b84e0, d3a491, 31a311, 3eef71]}
  occupation-selection-08: {type: MC_MULTI, key: [a, b], options: [f31227, 57b7cf, 70d9dc, 20c6e2, 8b467c, 0ed3f2]}
  occupation-selection-12: {type: MC_MULTI, key: [a, b], options: [9d5555, 6dea67, ce1a4d, b9b9fd, dff66c, 9bb0cb]}
  occupation-selection-13: {type: MC_SINGLE, key: [a], options: [83cf82, 6e68dc, f63e0c, e37c63]}
  occupation-selection-14: {type: NUMBERS, key: ["3", "4"], options: [e17f61, 70b87b, e23644, 2e0504, a331f6, bec068]}
  occupation-selection-17: {type: CLOZE, key: [Monoberuf, Beruf mit Fachrichtungen, Beruf mit Wahlqualifikationen], options: [ef3793, dce190, fbc6c1]}
  suitability-27: {type: MC_MULTI, key: [a, b], options: [6d73b0, 5c9650, f19a36, 8b5c3e, 41818d]}
  suitability-28: {type: MC_MULTI, key: [a, b], options: [f1ad59, c5a903, 02cc1a, 057a18, 000b8b]}
  suitability-29: {type: CLOZE, key: [nur persönlich, persönlich und fachlich, Art und Einrichtung], options: [b67edc, c2fb78, fbae04]}
  suitability-31: {type: MC_SINGLE, key: [a], options: [e494d5, cc924e, 9a1b41, d0800b]}
  suitability-30: {type: MC_SINGLE, key: [a], options: [34de1a, f91e37, ddd6a9, d2e989]}
  suitability-38: {type: NUMBERS, key: ["1", "4"], options: [5b2c1c, 855b7c, "556186", 435ec3, bcf04b]}
  suitability-32: {type: MC_MULTI, key: [a, b], options: [32b97d, d79533, 063a15, da8209, 6891dc]}
  suitability-33: {type: MC_MULTI, key: [a, b], options: [4daef3, "954878", e71a4a, 9b1a89, 9d8b56]}
  suitability-03: {type: MC_MULTI, key: [a, b], options: [bf3d6e, 63b501, 374b3b, 3a5568, 8a5d88, bb8b95]}
  suitability-01: {type: MC_MULTI, key: [a, b], options: [13f4d2, efc00d, 328ca5, adc5e8, fbe28c]}
  suitability-34: {type: MC_MULTI, key: [a, b], options: [6edb6c, 6a11c2, 66b0ce, dd4fed, c8f433]}
  suitability-02: {type: MC_SINGLE, key: [a], options: [2163a3, 0fa9cd, 0f811d, 716c32]}
  suitability-23: {type: CLOZE, key: [in jedem der beiden Teile, "2", kann angerechnet werden], options: [2b4837, 7204c5, 7c0fa3]}
  suitability-35: {type: MC_MULTI, key: [a, b], options: [2d657a, 9ce7be, 724e7f, 5cf14b, 1712bf]}
  suitability-36: {type: NUMBERS, key: ["2", "5"], options: [13f402, 17ebc7, "827656", 6bc8c8, f1d153]}
  suitability-16: {type: MC_SINGLE, key: [a], options: [6adc88, a7ef60, 956bc4, 74a1d7]}
  suitability-15: {type: MC_MULTI, key: [a, b], options: [799d51, 7d7261, 37cc2b, 1c00cb, 28e7e4, 4f47b8]}
  suitability-09: {type: MC_MULTI, key: [a, b], options: ["230419", 89e43e, d0a618, dd2f31, f50607, 322dfe]}
  suitability-04: {type: MC_SINGLE, key: [a], options: [2b4e96, 487ade, 5d1945, 8e4619, 549fcf]}
  suitability-22: {type: NUMBERS, key: ["2", "3", "5"], options: [4c9658, eb9719, ec3c4a, 2b9d7b, 03f732, 3ee3a8]}
  suitability-18: {type: CLOZE, key: [fachliche, die Landesbehörde nach Anhörung der IHK, widerruflich], options: [fb8a99, 8f76fd, 915f03]}
  suitability-25: {type: ORDER, key: [a, b, c, d, e], options: [4451d5, c81479, ad2272, a79a60, 484dae]}
  suitability-37: {type: MC_SINGLE, key: [a], options: [b51857, 458b56, 4dfa0f, 26a19a]}
  suitability-06: {type: MC_MULTI, key: [a, b], options: [6818d7, a26606, 0ca07b, 62275c, 5ad7c3, "033070"]}
  suitability-19: {type: MC_MULTI, key: [a, b], options: [3d5354, 683be0, aa16dc, 1b4cce, 04b265]}
  suitability-21: {type: MC_MULTI, key: [a, b], options: [4bf0fc, 3d1bd5, 9d47ad, 737a37, 5b33ee]}
  external-training-13: {type: MC_MULTI, key: [a, b], options: [86a15e, abc0e7, 94ee3c, e147a7, f0ba4a]}
  external-training-02: {type: MC_SINGLE, key: [a], options: [43e81e, 10f0e3, 56fa09, 9f6de0]}
  external-training-10: {type: CLOZE, key: [Leitbetrieb mit Partnerbetrieben, Ausbildungskonsortium, Überbetriebliche Ausbildung], options: [a8532b, "224610", 4c16c3]}
  external-training-01: {type: MC_MULTI, key: [a, b, f], options: [5072da, d4b75a, d3feff, ee47bc, 1e6b9f, 7ed60a]}
  external-training-14: {type: NUMBERS, key: ["2", "4", "5"], options: [b2f2ba, df49ed, dd835a, aae30e, b09651]}
  external-training-03: {type: MC_MULTI, key: [a, b], options: [9a4cb8, 09c47b, 03b75a, e3b31f, 00e47b, 39b952]}
  external-training-15: {type: MC_SINGLE, key: [a], options: [d912a9, a49517, 1ada96, 9096eb]}
  external-training-07: {type: MC_MULTI, key: [a, b], options: [f9ab85, 8cefcf, fa6209, 07b7ea, 21b639, b4403e]}
  external-training-16: {type: MC_MULTI, key: [a, b], options: [e835de, e25e86, 2f3289, 4ac733, a9ad7d]}
  external-training-17: {type: MC_SINGLE, key: [a], options: [5f0473, 2c4385, 30d4e9, 10a3a3]}
  external-training-05: {type: MC_MULTI, key: [a, b], options: [48d29b, e59153, e37413, e0e240, ee6085, 94b4a0]}
  external-training-11: {type: NUMBERS, key: ["1", "5"], options: ["607263", 73b500, a3d9d5, e47cec, "179379"]}
  pre-vocational-programs-15: {type: MC_SINGLE, key: [a], options: [1eebae, 7f91ea, e76af4, 66f9e5]}
  pre-vocational-programs-21: {type: MC_MULTI, key: [a, b], options: [bf6b36, b30ff6, 7c7582, d115a6, 3bbd1f]}
  pre-vocational-programs-16: {type: MC_MULTI, key: [a, b], options: [8aee85, a9d99d, ea4d58, 0960ca, 55c2e7]}
  pre-vocational-programs-17: {type: MC_MULTI, key: [a, b], options: [1363c4, "579505", a7a374, cfc679, 0bfd1e]}
  pre-vocational-programs-03: {type: MC_MULTI, key: [a, b], options: [94d8ce, 7ccce7, 3019e5, 5f7fa2, 3d3ce6, 7be606]}
  pre-vocational-programs-19: {type: MC_MULTI, key: [a, b], options: [1b8575, 0d54d0, cccabd, 2114eb, 454ecf]}
  pre-vocational-programs-18: {type: NUMBERS, key: ["1", "3"], options: [5e8f75, b53e20, 11eb41, b70b87, a6f4e9]}
  pre-vocational-programs-05: {type: CLOZE, key: ["4", "12", "20"], options: [b7e3fe, 1197ed, 37b330]}
  pre-vocational-programs-07: {type: MC_MULTI, key: [a, b, c], options: ["169792", 2132f8, aed6e4, eac909, 98bb61, c2aeeb]}
  pre-vocational-programs-20: {type: MC_SINGLE, key: [a], options: [f08c35, 6e1eb8, 3c0b59, 25fd50]}
  pre-vocational-programs-10: {type: MC_SINGLE, key: [a], options: [5a6197, e402b2, bead68, d244cc, e5df3c]}
  pre-vocational-programs-13: {type: MC_MULTI, key: [a, b], options: [bafbe2, c6ab27, 2d0a24, a82041, 3aed55, 5b0951]}
  pre-vocational-programs-22: {type: CLOZE, key: [an einer beruflichen Schule, in einem Betrieb, bei einem Bildungsträger], options: ["734105", "632842", 3ae47c]}
  pre-vocational-programs-14: {type: MC_SINGLE, key: [a], options: [f9d578, ad7581, 1d1fc8, 8e56d1, e5d609]}
  training-roles-23: {type: MC_SINGLE, key: [a], options: [65c587, 539b3d, 7f182c, 16edb8]}
  training-roles-21: {type: MC_MULTI, key: [a, b], options: [afb84f, d8581b, 1a3010, 1ca6be, d2b167]}
  training-roles-22: {type: ORDER, key: [a, b, c, d], options: [916f1d, 01564d, f38655, 07f631]}
  training-roles-01: {type: CLOZE, key: [die GmbH, Ausbildungsbeauftragter, Ausbildungsberater], options: [d67c29, d48431, 19354b]}
  training-roles-02: {type: MC_MULTI, key: [a, b], options: [1413ce, 0abe21, ba2a3f, 86f7cc, 1b2888, faae46]}
  training-roles-03: {type: MC_SINGLE, key: [a], options: ["640491", 5a2f6a, 1834e5, aaaf81]}
  training-roles-04: {type: MC_MULTI, key: [a, b, c], options: [6486a6, 82f1a1, 59e66b, "445252", 68b4d8, b4d4d5]}
  training-roles-19: {type: MC_MULTI, key: [a, b], options: ["850834", 0be185, 722aca, ad3825, 640bb8]}
  training-roles-05: {type: MC_MULTI, key: [a, b], options: [07fe25, 75dfac, 35da03, 34f608, "088122"]}
  training-roles-06: {type: MC_MULTI, key: [a, b], options: [5bcaf8, 380ac5, 1ccdac, 7a0eba, 25473f, 3c415d]}
  training-roles-20: {type: MC_SINGLE, key: [a], options: [7eb9f7, cda217, "841544", 00e34f]}
  training-roles-13: {type: MC_MULTI, key: [a, b], options: [9308f6, 42addf, "464915", 04424a, 78a7e7, "646082"]}
  training-roles-24: {type: NUMBERS, key: ["1", "2", "5"], options: [d29af7, b47d98, 4ab6d7, 2e0396, dc5e1f, e78970]}
  training-roles-09: {type: MC_SINGLE, key: [a], options: [7440a0, 8bcad3, abc627, 9cfd49, 2abd1f]}
  training-roles-11: {type: MC_MULTI, key: [a, b], options: [b7f35c, 083d44, f7bb8f, 44bd80, 35a316]}
  training-roles-12: {type: NUMBERS, key: ["2", "3", "6"], options: [2e3f01, 6204f4, c122fb, 4d9e5c, 65f397, 79cf25]}
  training-roles-17: {type: MC_SINGLE, key: [a], options: [e2abbe, cd5c5b, 5827fb, c36f17]}
  training-roles-18: {type: CLOZE, key: [nebenberufliche Ausbilderin, drei, "16"], options: [ac922f, 45d551, b5288e]}
  training-regulation-01: {type: MC_MULTI, key: [a, b], options: ["735558", 44c86f, 218bae, "144426", c9b751, be2079]}
  training-regulation-03: {type: NUMBERS, key: ["2", "5", "7"], options: [89fddd, aff444, c8e9f4, 4f1a73, c93730, 082b78, 52bcca]}
  training-regulation-22: {type: MC_MULTI, key: [a, b], options: [7d46a6, 42fae5, 4b19d4, 6aa1f2, 687d49]}
  training-regulation-02: {type: MC_MULTI, key: [a, b], options: [158fa1, 2b091e, ddfb1f, 02f80f, a74fed, "444900"]}
  training-regulation-07: {type: CLOZE, key: ["24", "36", der Bund], options: [b7e3fe, 1197ed, bcf863]}
  training-regulation-25: {type: MC_MULTI, key: [a, b], options: [03bdec, "393162", 8e0bbe, 19a2cd, 7d7c40]}
  training-regulation-06: {type: MC_MULTI, key: [a, b], options: [82b445, b05cd5, a5e319, 04a169, 461cc1, 96267f]}
  training-regulation-08: {type: MC_SINGLE, key: [a], options: [d891fe, 5ce91b, "808007", 89370f]}
  training-regulation-09: {type: MC_SINGLE, key: [a], options: [f399ea, ed998c, b5e8d1, "362013"]}
  training-regulation-21: {type: MC_SINGLE, key: [a], options: [b60e4e, 7555c7, 955ac8, c69a92]}
  training-regulation-26: {type: MC_MULTI, key: [a, b], options: [cbbd40, 236a39, 2f80e1, bae6ef, bf24e0]}
  training-regulation-16: {type: MC_MULTI, key: [a, b, c], options: [22ed69, ac2f42, e1f2c9, 268b37, f32a04, 58f6f7]}
  training-regulation-24: {type: MC_MULTI, key: [a, b], options: [c6ab0d, 9c47b7, 5744dc, 8e1972, 46047d]}
  training-regulation-12: {type: MC_MULTI, key: [a, b], options: [dc4319, d30146, 3f9865, 0616d0, bc1192, d04f79]}
  training-regulation-15: {type: MC_MULTI, key: [a, b], options: [dcc1c3, e23c9e, f447fa, e88189, 6e0e3e]}
  training-regulation-23: {type: MC_MULTI, key: [a, b], options: [0a1d03, 30a1ee, 048a3c, 31e8df, a81abf]}
  training-regulation-18: {type: MC_SINGLE, key: [a], options: [3e5a1e, 1f3ddf, 24d16e, 12c7cb]}
  training-regulation-19: {type: CLOZE, key: [Ausbildungsrahmenplan, Ausbildungsberufsbild, Rahmenlehrplan], options: [8646cf, 5ce520, 8be476]}
  training-regulation-05: {type: NUMBERS, key: ["1", "3", "4"], options: [62ced7, "350875", 62218d, f20797, 24418d, f0deeb]}
  training-regulation-17: {type: MC_SINGLE, key: [a], options: [76cd79, "710358", 870b5b, 4b5c3f]}
  training-plan-01: {type: MC_MULTI, key: [a, b], options: [db06f3, a5c9a8, 9b2de9, 374a57, a26dbc, 1abbf9]}
  training-plan-02: {type: NUMBERS, key: ["2", "3", "6"], options: [6b7668, 5a4b8a, e57b49, ac9a76, ea8248, a20ffc]}
  training-plan-31: {type: ORDER, key: [a, b, c, d, e], options: [899e52, 808e06, 02118e, 9a7f0d, 0c5b0d]}
  training-plan-04: {type: MC_MULTI, key: [a, b], options: ["217068", a6a1bd, f8a953, e95032, e9692c]}
  training-plan-32: {type: NUMBERS, key: ["2", "3", "5"], options: [8cdd0a, 2fbabb, 95adb2, 164ae9, 2e6524, 0d817f]}
  training-plan-34: {type: MC_MULTI, key: [a, b], options: [d84c42, ab01fe, 485d85, c42a89, 9753b3]}
  training-plan-07: {type: MC_SINGLE, key: [a], options: [b96e10, "019854", 4199db, "864447"]}
  training-plan-05: {type: MC_MULTI, key: [a, b], options: [85727e, 89666e, 1a7c15, b71e2f, d51349, fc3de2]}
  training-plan-40: {type: CLOZE, key: [sachliche Gliederung, zeitliche Gliederung], options: [c981a3, bf37c7]}
  training-plan-35: {type: MC_SINGLE, key: [a], options: [0f25cc, bed4df, 7555c7, 955ac8]}
  training-plan-36: {type: MC_MULTI, key: [a, b], options: [ced1d8, f80ff8, 7de8f4, 70663b, fa1d29]}
  training-plan-15: {type: MC_MULTI, key: [a, b], options: [6e3dde, f7aa1a, f00197, a4d1d8, ee4237]}
  training-plan-38: {type: MC_SINGLE, key: [a], options: [bf5d35, 6296b7, cfe968, 24ea88]}
  training-plan-39: {type: MC_SINGLE, key: [a], options: [a5d170, d099a8, 2397aa, df94ce]}
  training-plan-17: {type: MC_MULTI, key: [a, b], options: [8631fb, 3f0831, 364a64, 738ed3, 0b0900, 01cb0d]}
  training-plan-37: {type: MC_MULTI, key: [a, b], options: [1e714b, 6088d3, 1b0816, a1d0a9, 53d49f]}
  training-plan-18: {type: MC_MULTI, key: [a, b], options: [a01e75, 2c0911, 73a058, 5384df, 9b8c74]}
  training-plan-20: {type: MC_SINGLE, key: [a], options: [11dc4f, 2bc0a4, 5382c5, d40413]}
  training-plan-23: {type: ORDER, key: [a, b, c, d, e], options: [b60e4e, bed4df, 3e66ef, 0f25cc, 6ee147]}
  training-plan-22: {type: MC_SINGLE, key: [a], options: [ece03f, 2c377e, ab5f63, 50246b]}
  training-plan-21: {type: MC_MULTI, key: [a, b], options: [90a656, cb83ea, b9267b, 4824f5, "811296"]}
  training-plan-24: {type: CLOZE, key: [Input, Outcome, Prozess, Output], options: [bc0439, b38cfe, f3b062, "053987"]}
  training-plan-33: {type: MC_SINGLE, key: [a], options: [411efa, bdee9e, 0910ee, 64313e]}
  training-plan-25: {type: CLOZE, key: [der Ausbildungsordnung, die Lernplätze, der Ausbildende], options: [41cf67, 77f930, 3375de]}
  training-plan-26: {type: NUMBERS, key: ["2", "4"], options: [0ec4a5, 4ea56a, 81571b, b92f2b, f37969, 44d076]}
  training-plan-28: {type: MC_MULTI, key: [a, b], options: [7945b7, b7a5ce, bb9a3c, 0b663a, 7f9ea1]}
  training-plan-29: {type: MC_SINGLE, key: [a], options: [bcc368, 4a9c5d, fc7830, 07a574]}
  training-plan-09: {type: CLOZE, key: ["5", "33"], options: [9c8ea2, caa074]}
  training-plan-10: {type: NUMBERS, key: ["1", "5"], options: [0ad21e, 5a7839, 1f7fb7, 40ac99, 182b88]}
  training-plan-11: {type: MC_MULTI, key: [a, b], options: [8a9dec, "330296", 28505b, ea2ef2, 64ef53, 4fbcea]}
  works-council-01: {type: MC_SINGLE, key: [a], options: [84cacb, f06df9, 05868b, "233530", 8707ea]}
  works-council-22: {type: MC_SINGLE, key: [a], options: [1aed1a, "583941", 24ce80, aca1c4, 4eedd9]}
  works-council-21: {type: MC_MULTI, key: [a, b], options: [ff8796, bd5440, 2b11e9, 05500d, 6953fc]}
  works-council-10: {type: MC_MULTI, key: [a, b], options: [6681f7, 82d35e, fe3f4d, ece534, 5cf1f2, d49bde]}
  works-council-07: {type: MC_MULTI, key: [a, b], options: [b48ae6, 58a4b2, ad69ab, a4e582, f8f6a7, e48779]}
  works-council-23: {type: MC_MULTI, key: [a, b], options: [406bed, 4ae55f, a00f9a, 44b6ca, 53244b]}
  works-council-24: {type: MC_MULTI, key: [a, b], options: [e71a4a, 1b9228, db6d04, 0cb056, ab8e49]}
  works-council-11: {type: MC_MULTI, key: [a, b], options: [bc5301, fafa75, b8cab8, e16e8f, ed8211]}
  works-council-06: {type: MC_SINGLE, key: [a], options: [ba5880, 50dcc0, 31cb13, 5eea38, ea67d7]}
  works-council-26: {type: MC_SINGLE, key: [a], options: [bae8e2, 95e619, 9ea92f, 27e839]}
  works-council-12: {type: NUMBERS, key: ["2", "3", "6"], options: [ac98ab, c52f88, b64831, dd82ee, 0c1462, ac3905]}
  works-council-25: {type: ORDER, key: [a, b, c, d, e], options: [5ce572, f924f2, dbc40b, 501be3, 472d2d]}
  works-council-27: {type: MC_MULTI, key: [a, b], options: [fd52fa, 252b7b, 353d8f, "577437", c05f6b]}
  works-council-28: {type: NUMBERS, key: ["1", "3", "4"], options: [88f6ab, d515c0, c90cfe, ef6ce4, 98775c]}
  works-council-31: {type: MC_SINGLE, key: [a], options: [a6ae8f, 5eda0a, 6b3765, e8e9f2]}
  works-council-30: {type: CLOZE, key: ["5", "4"], options: [c49de3, 1c5099]}
  works-council-29: {type: ORDER, key: [a, b, c, d], options: [5a6c4a, cf9bf5, "949634", 4ff84a]}
  works-council-32: {type: CLOZE, key: [Beratung, Anhörung, Mitbestimmung], options: [1c09f5, 1b6fa8, a402c4]}
  works-council-33: {type: MC_MULTI, key: [a, b], options: [7e9e2c, 353d8f, 589b86, b3d820, 0f21f7]}
  works-council-16: {type: CLOZE, key: [weder wählen noch kandidieren, nur wählen, wählen und kandidieren, nur wählen], options: [9a9562, "427061", 154ef3, cf35bb]}
  youth-representation-03: {type: CLOZE, key: ["2", von Oktober bis November, der Betriebsrat], options: [1c5099, 514cb1, ddc731]}
  youth-representation-01: {type: CLOZE, key: [wählen und kandidieren, wählen und kandidieren, nur kandidieren, nur wählen], options: [d20f04, c8a47e, ff2587, 2caad2]}
  youth-representation-19: {type: NUMBERS, key: ["2", "4", "6"], options: [e2d87b, 318db9, 78418f, f09363, 0c06ef, 7789da]}
  youth-representation-26: {type: CLOZE, key: ["3", schriftlich], options: ["168374", 07397d]}
  youth-representation-04: {type: MC_MULTI, key: [a, b], options: [9d845a, 86ab69, "024733", 6e834f, 26cc40, 2a76a8]}
  youth-representation-20: {type: MC_SINGLE, key: [a], options: [e7ac9e, 750cfe, 0b6dc9, 1c8a20]}
  youth-representation-23: {type: MC_SINGLE, key: [a], options: [2f519e, d4bc6f, f92c2e, 3c4859]}
  youth-representation-22: {type: MC_MULTI, key: [a, b], options: [c1182e, 787f61, 9e487b, 28cca7, e4b7e2]}
  youth-representation-07: {type: MC_MULTI, key: [a, b, c], options: [2857b8, b6e6d8, 3f7887, c1134f, 00417b, 70a60b]}
  youth-representation-08: {type: MC_SINGLE, key: [a], options: [7dfbfb, e7aae8, a38423, cee792]}
  youth-representation-18: {type: MC_MULTI, key: [a, b], options: [ea083a, c21a20, 95a093, 0e1b28, e4c321]}
  youth-representation-21: {type: MC_MULTI, key: [a, b], options: [f6d3dc, 96a6d2, 0eca99, 01e459, e8b230]}
  youth-representation-25: {type: MC_SINGLE, key: [a], options: [44583a, a4b0a4, 864d0d, b68240]}
  youth-representation-17: {type: MC_MULTI, key: [a, b], options: [70b235, "063422", ecc3c2, 1b85f8, 947fa6]}
  youth-representation-24: {type: NUMBERS, key: ["3", "5"], options: [d331b6, 5636f9, 2af57c, cdca9d, e1ca67]}
  youth-representation-14: {type: MC_MULTI, key: [a, b], options: [54cb01, fb09ff, 8563a9, dc570a, c44552]}
  school-cooperation-31: {type: MC_MULTI, key: [a, b], options: [5a6550, 9a4e8d, 4b54f9, 46d015, 90424f]}
  school-cooperation-27: {type: MC_SINGLE, key: [a], options: [5f1664, "124518", efad6f, 34fdcf]}
  school-cooperation-01: {type: MC_MULTI, key: [a, b], options: [c0a4c0, ee8c27, 68d97d, "335496", 6d7fc6, fefeee]}
  school-cooperation-03: {type: MC_MULTI, key: [a, b], options: [d144c8, 44127a, 5145ae, 5eb072, bb1017, 043a9b]}
  school-cooperation-30: {type: MC_MULTI, key: [a, b], options: [db8409, 6dc552, 74a24c, a10a48, af8dda]}
  school-cooperation-07: {type: MC_MULTI, key: [a, b], options: [6079ed, 6fa35b, 1af928, b281aa, 4f4936, d2876e]}
  school-cooperation-29: {type: MC_MULTI, key: [a, b], options: [a48cc0, fac9a9, 2b90a8, 6436d3, "994799"]}
  school-cooperation-12: {type: MC_SINGLE, key: [a], options: [83ce18, da9d70, 87ce0f, 039b03]}
  school-cooperation-13: {type: MC_MULTI, key: [a, b], options: [8b838f, 641fbd, f41265, f520f7, 13dd96, 8083b1]}
  school-cooperation-14: {type: NUMBERS, key: ["2", "3", "6"], options: [b04c38, 92e7de, 079aac, f3a61b, a8bc9f, e38819]}
  school-cooperation-15: {type: CLOZE, key: [Lernsituation, Handlungsfeld, Lernfeld], options: [7ffc92, c7851d, 3f3a57]}
  school-cooperation-32: {type: MC_SINGLE, key: [a], options: [9096eb, 43e81e, ccaad0, 5b96c9]}
  school-cooperation-19: {type: MC_SINGLE, key: [a], options: [a8d639, 3d02eb, 3cc9b4, 4c4597, fa252c]}
  school-cooperation-20: {type: MC_MULTI, key: [a, b], options: [e2eb54, 024c3b, 7970f2, 30774d, 7b1698, 22ac30]}
  school-cooperation-33: {type: CLOZE, key: [Agentur für Arbeit, Kammer, Berufsgenossenschaft], options: ["472708", 4d6fcf, 856e8b]}
  school-cooperation-35: {type: MC_SINGLE, key: [a], options: [0daa07, "583351", 88a524, b0011c]}
  school-cooperation-28: {type: MC_MULTI, key: [a, b], options: [b81425, dc2fb5, ca5718, 3e088c, 603a7a]}
  school-cooperation-22: {type: NUMBERS, key: ["1", "5"], options: [b4cbe8, 733f4b, 3cbb6d, 3b5dcb, b22664, 7f0c08]}
  school-cooperation-34: {type: MC_MULTI, key: [a, b], options: [5134d9, 07accc, 894b74, 630bcd, 8ad570]}
  school-cooperation-36: {type: CLOZE, key: ["5", für jedes Alter], options: [314a6b, ad936f]}
  school-cooperation-37: {type: MC_MULTI, key: [a, b], options: [c8c126, b55a22, c0f7b7, 7b0ce2, 9fa48b]}
  school-cooperation-23: {type: MC_MULTI, key: [a, b], options: [b723a3, "305147", 4b3f13, e13c59, d3a467, ddf57e]}
  school-cooperation-25: {type: NUMBERS, key: ["3", "4"], options: [144aea, c9b349, 38af05, a293dd, e8d7b0, c9c8da]}
  school-cooperation-04: {type: MC_SINGLE, key: [a], options: ["889964", 18b6fa, e8ad7a, da8353]}
  school-cooperation-10: {type: MC_SINGLE, key: [a], options: [4a7659, 1e3fe4, ad5fcd, ea39a9, 8664af]}
  school-cooperation-24: {type: MC_MULTI, key: [a, b], options: [49fc22, 0e1b65, af3555, 9b3acd, abc021]}
  recruiting-21: {type: MC_SINGLE, key: [a], options: [e5a5c6, 0b0e70, b60e4e, bed4df]}
  recruiting-30: {type: ORDER, key: [a, b, c, d, e], options: [0bfdc4, c61cbf, 87f0f1, eee460, 982b58]}
  recruiting-01: {type: MC_MULTI, key: [a, b], options: [5bf123, 6a51f0, 15b141, 8d64ca, baaf8b]}
  recruiting-22: {type: MC_SINGLE, key: [a], options: [1a15fc, 054b38, eba9d2, 9b3bbd, f6a9f3]}
  recruiting-23: {type: MC_MULTI, key: [a, b], options: [eef0da, 17fe06, a98923, c999f7, c1191d]}
  recruiting-03: {type: CLOZE, key: [Kinder, "7", "35"], options: [624bba, b72854, 37b330]}
  recruiting-24: {type: MC_MULTI, key: [a, b], options: [b4606b, 41ec10, 7188b0, c4111d, f2f72d]}
  recruiting-25: {type: MC_SINGLE, key: [a], options: [89e08b, 2df5ae, 0257c0, 0a265c]}
  recruiting-05: {type: MC_MULTI, key: [a, b], options: [422b79, 8ed1fb, "464948", 95ca47, f563ae, 19c378]}
  recruiting-06: {type: NUMBERS, key: ["2", "5"], options: [e301a5, bf6f39, 2ade5a, cbdbe2, c835a6, 6d2166]}
  recruiting-28: {type: MC_MULTI, key: [a, b], options: [c6aa39, deef66, 9462ff, 2adb8f, 7fb5f2]}
  recruiting-26: {type: MC_MULTI, key: [a, b], options: [3b95a8, "943076", 1ae479, 9af52c, 890c1d]}
  recruiting-27: {type: MC_MULTI, key: [a, b], options: [65260c, "454227", 90a737, a4963f, 4cb374]}
  recruiting-09: {type: MC_MULTI, key: [a, b], options: [1b5874, "765864", 3a7eb0, c18719, 965d14, b13b75]}
  recruiting-15: {type: CLOZE, key: [auf den Beruf neugierig machen, mit persönlichen Vorteilen locken, zum Bewerbungsformular führen], options: [73a9f1, 71e2b1, 59b1a4]}
  recruiting-17: {type: MC_MULTI, key: [a, b], options: [2fb92d, 44e42d, f6b73b, d2460f, 0a5664, 8d9b45]}
  recruiting-13: {type: MC_MULTI, key: [a, b], options: [7106ff, ccf0a7, 02c311, 87112a, b1601b]}
  recruiting-29: {type: NUMBERS, key: ["2", "4", "5"], options: [bf59b8, 1e2a1c, "751705", "826303", af8673, 01e149]}
  recruiting-31: {type: MC_SINGLE, key: [a], options: ["330959", ecc299, 5431ec, bdaf76]}
  recruiting-20: {type: MC_SINGLE, key: [a], options: [b7cc95, 756ddb, 52a58e, db3cf1]}
  applicant-selection-40: {type: MC_MULTI, key: [a, b], options: [f8e230, "791210", 8640d2, aa502e, a897f9]}
  applicant-selection-35: {type: CLOZE, key: [Anschreiben, Lebenslauf, Praktikumsbeurteilung], options: [9baaaa, 89b750, 85ca6d]}
  applicant-selection-36: {type: MC_MULTI, key: [a, b], options: [eabbd5, 3dc4a3, ced84e, 55e986, 65c62e]}
  applicant-selection-13: {type: MC_MULTI, key: [a, b], options: [ebe583, eee90f, 7765a1, "717107", c27f63]}
  applicant-selection-37: {type: MC_SINGLE, key: [a], options: [4a171c, 7d5e1f, 9470c8, f28536]}
  applicant-selection-34: {type: CLOZE, key: [Kenntnistest, Intelligenztest, Konzentrationstest], options: [e0f895, 0c4d01, e0787d]}
  applicant-selection-10: {type: MC_SINGLE, key: [a], options: [a9cfcf, 4562c1, f9cf85, 8f6fc3, 5a9901]}
  applicant-selection-11: {type: MC_MULTI, key: [a, b], options: [c8595c, fbed20, 225e4f, f71d07, c0557f, "416146"]}
  applicant-selection-12: {type: MC_MULTI, key: [a, b], options: [4ad441, d44fd7, 60a644, 7c1c19, c821c0, 5f6dda]}
  applicant-selection-39: {type: MC_MULTI, key: [a, b], options: [743faa, "455679", cdc8a7, 1da5e0, 97533e]}
  applicant-selection-31: {type: ORDER, key: [a, b, c, d, e], options: [d2eea0, 2710d7, "739163", 48c418, f104de]}
  applicant-selection-02: {type: MC_MULTI, key: [a, b], options: [02ee49, 0051aa, 260aba, 04c96e, d20426, 58a31a]}
  applicant-selection-01: {type: MC_MULTI, key: [a, b], options: [9e536f, 90ac80, 3997e1, 730bc1, 8cc732, 6df5c2]}
  applicant-selection-33: {type: MC_MULTI, key: [a, b], options: [0f84cb, 0747fe, 45f54a, 4728cd, fd7ebe]}
  applicant-selection-15: {type: MC_MULTI, key: [a, b], options: [373f6d, 136c95, 11b9cc, b4b845, 6fa69f]}
  applicant-selection-41: {type: MC_MULTI, key: [a, b], options: [472bb1, 36e114, d354d9, 8b2b1e, 86cfc1]}
  applicant-selection-05: {type: MC_SINGLE, key: [a], options: [b25f0c, fb47de, 1fd909, "718868", ae078f]}
  applicant-selection-08: {type: MC_MULTI, key: [a, b], options: [d514f6, 80e93a, 80ff9e, 20f0fc, d2700e, "030229"]}
  applicant-selection-38: {type: MC_SINGLE, key: [a], options: [f1af90, 8a996f, efb575, 0867ed, 5e7795]}
  applicant-selection-17: {type: MC_MULTI, key: [a, b], options: [f8d089, f67c37, 8125c0, 70e768, 8b51af, 1c5bb2]}
  applicant-selection-19: {type: MC_MULTI, key: [a, b], options: [9aa364, e145fb, 1b94fb, 04f92f, 20fe52, 3e43fb]}
  applicant-selection-20: {type: NUMBERS, key: ["1", "2", "6"], options: ["582442", 99fc00, 481fe0, 4195bd, b041a2, 7b118e]}
  applicant-selection-44: {type: MC_SINGLE, key: [a], options: [07f1e9, c8a6f3, b9438b, d9441f]}
  applicant-selection-43: {type: CLOZE, key: [valide (gültig), objektiv, reliabel (zuverlässig)], options: [70ad7b, 6c9553, aee9ef]}
  applicant-selection-29: {type: ORDER, key: [a, b, c, d, e, f, g], options: [2b2e14, 31f335, c0debe, 4923c4, 8fad8f, 8623d6, e192c0]}
  applicant-selection-32: {type: MC_MULTI, key: [a, b], options: [86e7b6, "803663", 21fcc7, 5ad3e8, a22776]}
  applicant-selection-27: {type: MC_SINGLE, key: [a], options: [f69987, e76ec4, 22fe85, 8456cc]}
  applicant-selection-42: {type: NUMBERS, key: ["2", "3", "5"], options: [6401df, f8a52d, d8d68a, 58c2b0, 482b98, 5bf021]}
  applicant-selection-25: {type: NUMBERS, key: ["1", "4", "6"], options: [595d25, ec1f4d, ae676b, 9d21ca, ea707e, dd3c42, bad94c]}
  applicant-selection-26: {type: MC_SINGLE, key: [a], options: [b6226e, 739d90, 8db5ef, 89fa5d, 9eb822]}
  training-contract-44: {type: MC_SINGLE, key: [a], options: [cce368, 2716e7, 28720c, 07d894]}
  training-contract-01: {type: MC_SINGLE, key: [a], options: [4388a8, e3c2e8, 2f27af, daa40e, "526721"]}
  training-contract-33: {type: MC_SINGLE, key: [a], options: [fc90aa, 4518ac, b2a3a0, bd8fdf]}
  training-contract-34: {type: MC_MULTI, key: [a, b], options: [d49e28, cae2ef, 46b17d, bb9772, 43e577]}
  training-contract-35: {type: MC_MULTI, key: [a, b], options: [f4c8ff, "729271", 63f86f, 757d28, bca7a7]}
  training-contract-48: {type: CLOZE, key: [die GmbH, Olivia], options: [8efdf5, 716dd7]}
  training-contract-07: {type: NUMBERS, key: ["2", "4", "5", "7"], options: [7d5289, fb09ed, d89121, 1a2bf3, 5d01c2, 216b97, d4c2dd]}
  training-contract-08: {type: MC_MULTI, key: [a, b], options: [32511d, "017379", 878ff3, ae39d0, b41a77]}
  training-contract-36: {type: MC_SINGLE, key: [a], options: [7bcd40, 1b6d96, 90daf1, 782fc1]}
  training-contract-10: {type: CLOZE, key: [der Ausbildende, vor Beginn der Ausbildung, Textform], options: [3375de, dfc8ae, 07397d]}
  training-contract-38: {type: MC_SINGLE, key: [a], options: [f30502, 38ff6d, "709688", 1ee20f]}
  training-contract-12: {type: NUMBERS, key: ["1", "3", "4"], options: ["874623", c2ae48, 6a5ff1, bdee9d, 87f4d4, 664bab]}
  training-contract-39: {type: MC_SINGLE, key: [a], options: ["318301", 2961d9, f2632c, fcb697]}
  training-contract-45: {type: NUMBERS, key: ["1", "3", "6"], options: [898a83, f943ff, bdb68d, 2ad73e, cccdbb, ee7316]}
  training-contract-40: {type: MC_MULTI, key: [a, b], options: [95d2d6, 43eea8, 35ac73, f62234, 96889c]}
  training-contract-13: {type: MC_MULTI, key: [a, b], options: [b1a816, b66f7a, 5e23b0, 6a6814, 2ae3cd]}
  training-contract-14: {type: MC_MULTI, key: [a, b], options: [85fcce, 108bb2, c4c815, 1e75ec, cc0622, 381b1c]}
  training-contract-20: {type: MC_MULTI, key: [a, b], options: [4b2e52, c2ec88, aea6b1, 7ccb6c, a8c615, 69fe17]}
  training-contract-21: {type: MC_MULTI, key: [a, b, c], options: [e330e2, 9b3d8e, 09b5e7, 4d47f1, ba8ae2, b99e5f]}
  training-contract-41: {type: MC_MULTI, key: [a, b], options: [a5e0a5, 948e58, 19d7a0, a4a9f1, aa8050]}
  training-contract-26: {type: MC_MULTI, key: [a, b], options: [91d014, 7514fb, 6ccdbb, d5b54e, 84b13a, a46215]}
  training-contract-42: {type: MC_MULTI, key: [a, b], options: [ecfcd7, 5cffa7, aef593, c2435e, 76ce14]}
  training-contract-43: {type: MC_SINGLE, key: [a], options: [4878ea, 1fdbc3, c42579, c803e3]}
  training-contract-25: {type: MC_MULTI, key: [a, b], options: [59aa45, 8f81cc, 9ffa7c, 944a77, 609f56]}
  training-contract-47: {type: CLOZE, key: [die zuständige Stelle, der Ausbildende], options: [00aa89, 42aef2]}
  training-contract-19: {type: ORDER, key: [a, b, c, d, e, f], options: [5e223e, "284979", 8ec426, a4b4cb, 54b38d, 49633f]}
  training-contract-37: {type: MC_MULTI, key: [a, b, c], options: [3cce5a, "361485", de0054, 35898d, 9bf653]}
  training-contract-16: {type: MC_MULTI, key: [a, b, c], options: [eb9efd, 9dd8e5, 32b583, f4da84, f77667, eaa7b2]}
  training-contract-32: {type: MC_SINGLE, key: [a], options: [2d411b, 3f163b, ea27b3, 415a7b]}
  training-contract-46: {type: CLOZE, key: [nicht nötig, 50 %], options: [55ede1, 8aae21]}
  training-contract-04: {type: MC_SINGLE, key: [a], options: [a4dc43, ab0469, b985f4, "932964", ce1277]}
  training-contract-11: {type: MC_MULTI, key: [a, b], options: [2fc322, f76a2c, c6b21a, 7944d5, c2df1f, 3bbfef]}
  rights-and-duties-26: {type: NUMBERS, key: ["1", "3", "4"], options: [60a875, dfcd60, 18a737, bdd6e7, 37eb59, f54c6f]}
  rights-and-duties-27: {type: MC_MULTI, key: [a, b], options: [54f7d7, 335b3a, 4408d2, 33bc76, f274c8]}
  rights-and-duties-22: {type: MC_MULTI, key: [a, b], options: [0597e5, 4bda0a, 2196f0, b25e19, 3c458f]}
  rights-and-duties-01: {type: MC_MULTI, key: [a, b, c], options: [8be2bc, 0a6a0e, 72dced, cb78ee, 182a31, cc6e71]}
  rights-and-duties-21: {type: MC_MULTI, key: [a, b], options: [3850d2, 21b858, ff212a, d7d2e3, a843a0]}
  rights-and-duties-02: {type: NUMBERS, key: ["2", "5"], options: [1183bc, 0c07c9, 809c23, e8e1f2, 7dbe52, 70c5e4]}
  rights-and-duties-23: {type: MC_SINGLE, key: [a], options: [dfa6c9, 7d192f, "112420", 9597c4]}
  rights-and-duties-03: {type: MC_MULTI, key: [a, b], options: [a4729e, 8dc25b, c89623, aea9fd, "311231", 3c61d9]}
  rights-and-duties-04: {type: MC_MULTI, key: [a, b], options: [65fe09, 51c149, 26c566, df6f19, db217d]}
  rights-and-duties-05: {type: MC_MULTI, key: [a, b], options: [85a042, c0429f, a93656, e15373, bf4b5d]}
  rights-and-duties-06: {type: MC_SINGLE, key: [a], options: [5c2106, 7d18c3, 525a85, f0d932, "663595"]}
  rights-and-duties-09: {type: MC_MULTI, key: [a, b], options: [21f89f, d60617, "853925", c893e8, 98ad8b]}
  rights-and-duties-24: {type: MC_MULTI, key: [a, b], options: [01fc45, d0e960, ef4ecc, 8a411d, 7411f5]}
  rights-and-duties-07: {type: MC_MULTI, key: [a, b], options: [88304f, c03b45, "694862", f85892, fca538, 030f02]}
  rights-and-duties-25: {type: CLOZE, key: [Teilnahmepflicht, Pflicht zur pfleglichen Behandlung, Schweigepflicht], options: ["188810", 1c09f5, "818713"]}
  rights-and-duties-11: {type: MC_SINGLE, key: [a], options: [38a12c, 9ebc02, 3e9040, c06b49]}
  rights-and-duties-13: {type: MC_SINGLE, key: [a], options: [6675f5, 5da4a1, bb2ee5, 674e54, 674df2]}
  rights-and-duties-28: {type: MC_SINGLE, key: [a], options: [acd76a, eea8bd, fc826c, "609257"]}
  rights-and-duties-29: {type: CLOZE, key: [unverzüglich, drei Kalendertage], options: [9368a7, caa79a]}
  rights-and-duties-10: {type: CLOZE, key: [dem Ausbildenden, der Auszubildenden, dem Ausbildenden, dem Ausbildenden, der zuständigen Stelle], options: [c14882, 9dc56c, 14f8c5, 1edb4c, e48eec]}
  pay-and-leave-36: {type: CLOZE, key: ["30", "27", "25"], options: [9c29a6, 8a815a, 39e52d]}
  pay-and-leave-25: {type: MC_MULTI, key: [a, b], options: ["344506", 37834a, 1dc00a, 9e2cfe, 5a868b]}
  pay-and-leave-02: {type: MC_MULTI, key: [a, b], options: [d87f80, 25a3c4, 86bb03, 5a77da, 8a915b, a8f648]}
  pay-and-leave-03: {type: MC_MULTI, key: [a, b], options: [9cfb98, 479e05, b423f4, 2c1d35, fb71b0]}
  pay-and-leave-26: {type: MC_SINGLE, key: [a], options: [0be55d, 04574c, 97945f, 5e1636]}
  pay-and-leave-06: {type: MC_SINGLE, key: [a], options: [1bd832, 8c572b, 88eab1, bbf272, 58c907]}
  pay-and-leave-27: {type: MC_MULTI, key: [a, b], options: [a84064, cb2918, 6a5bca, 1da7fe, 69f375]}
  pay-and-leave-05: {type: MC_MULTI, key: [a, b], options: [3ff36e, 0a481b, f6d338, 7eafa5, bf6e48, c96879]}
  pay-and-leave-04: {type: MC_MULTI, key: [a, b], options: ["025177", 577a14, b08a9d, e8d111, 9e43e3, 9aad41]}
  pay-and-leave-30: {type: MC_SINGLE, key: [a], options: [edef70, "746309", 6ae1d4, 13f1e4]}
  pay-and-leave-29: {type: MC_MULTI, key: [a, b], options: [8319c1, 93cda1, c03678, d0cd1b, f6a392]}
  pay-and-leave-28: {type: MC_SINGLE, key: [a], options: [cba738, 0f7e40, 8d21ab, e9e856]}
  pay-and-leave-10: {type: NUMBERS, key: ["2", "3", "5"], options: [70ef7c, 0d43f5, a04fed, a3b62e, 00e1a5, bf7932]}
  pay-and-leave-13: {type: MC_SINGLE, key: [a], options: [4e72db, b5b4a8, aa2f34, daf46d]}
  pay-and-leave-14: {type: MC_MULTI, key: [a, b], options: [8dc5e8, 4acc29, 014b44, 371d49, f23975, 44703c]}
  pay-and-leave-31: {type: MC_SINGLE, key: [a], options: [a1da5f, a2fd08, 84ec26, 53b1ba]}
  pay-and-leave-33: {type: MC_MULTI, key: [a, b], options: [7bddd3, 9f968c, "102615", fa4581, e59ccb]}
  pay-and-leave-35: {type: NUMBERS, key: ["2", "5"], options: [c43481, 72281d, af2871, 4f2652, 5c9f4e]}
  pay-and-leave-22: {type: MC_MULTI, key: [a, b], options: [b5e921, f0fb8a, 6ba787, 7e60d6, "485225", "979066"]}
  pay-and-leave-34: {type: MC_MULTI, key: [a, b], options: [79819f, 355c37, ef63d8, e9d0b1, 33b6aa]}
  pay-and-leave-37: {type: CLOZE, key: ["24", Montag bis Samstag, sechs], options: [b8be45, 82638f, 4aabef]}
  pay-and-leave-32: {type: ORDER, key: [a, b, c, d], options: [ae83e8, a16dcf, 2cbe89, 57ce43]}
  pay-and-leave-16: {type: CLOZE, key: ["25", "16"], options: [89cbb6, 7d4f4a]}
  pay-and-leave-18: {type: MC_MULTI, key: [a, b], options: [b30e28, 25bf25, 735f54, 8e99b3, 30ce42, 808fad]}
  training-abroad-13: {type: MC_MULTI, key: [a, b], options: [c02b3c, eed435, b3d0ea, 0eb9fd, e9c556]}
  training-abroad-01: {type: MC_MULTI, key: [a, b], options: [158f46, 95e602, 13cdd2, a8d63a, 0fb95a, ac9223]}
  training-abroad-02: {type: MC_SINGLE, key: [a], options: [875bfb, 0e680b, a23913, 4ffbce]}
  training-abroad-03: {type: MC_MULTI, key: [a, b], options: [bcf8b2, 25f473, 560bf9, 330c97, cf9d91, ff957d]}
  training-abroad-14: {type: CLOZE, key: [Erasmus+, Europass Mobilität], options: [2514e1, 70ce87]}
  training-abroad-15: {type: NUMBERS, key: ["1", "4", "5"], options: [741e6a, 2264f8, e08d6d, 8f9d50, afce2c, 1d57ce]}
  training-abroad-05: {type: MC_SINGLE, key: [a], options: [0b1ce5, 9e2a2d, 48e099, "517420", 185ce3]}
  training-abroad-16: {type: MC_MULTI, key: [a, b], options: [b7dddc, 806ac0, 1b8542, 0bdf10, 90a5b3]}
  training-abroad-17: {type: MC_SINGLE, key: [a], options: [a2aad9, "989087", 786b32, 174f75]}
  training-abroad-20: {type: MC_MULTI, key: [a, b], options: [4edc94, 54a140, cdefc2, 1edf60, 0ff88c]}
  training-abroad-18: {type: MC_MULTI, key: [a, b], options: [80ba8c, 1cbf18, f1a9fd, efc7dc, 45fccf]}
  training-abroad-19: {type: ORDER, key: [a, b, c, d], options: [84160a, b1b09e, ba458d, 5cdf29]}
  learning-conditions-27: {type: MC_SINGLE, key: [a], options: [13d2a5, 73af70, "855776", ea9f80]}
  learning-conditions-28: {type: CLOZE, key: [Lernen am Modell, Versuch und Irrtum, Lernen durch Einsicht], options: [f92132, 79891e, e43ba0]}
  learning-conditions-29: {type: MC_MULTI, key: [a, b], options: [5fcc80, 256a44, "332758", 032c1e, 5a2159]}
  learning-conditions-30: {type: MC_SINGLE, key: [a], options: [1f4b67, edf5ab, 05b231, cde086]}
  learning-conditions-03: {type: MC_MULTI, key: [a, b], options: [7a76dc, 7a8dee, 2544fb, c1dad7, 5a82e7, c4fbb0]}
  learning-conditions-31: {type: MC_SINGLE, key: [a], options: [e91743, 2e0ab7, 04df3e, fc9397]}
  learning-conditions-05: {type: MC_SINGLE, key: [a], options: [96b335, 8355e9, d179d1, 876c29, b1b845]}
  learning-conditions-32: {type: MC_MULTI, key: [a, b], options: ["855994", "436624", ba3246, b0acba, 6ab344]}
  learning-conditions-04: {type: MC_SINGLE, key: [a], options: [43e7ab, 0835dc, d4de13, 8dc2ec, ccc63b]}
  learning-conditions-33: {type: CLOZE, key: [Lernkartei, Mindmap, Eselsbrücke], options: [0c7e0d, 520cdb, dc11e5]}
  learning-conditions-34: {type: MC_MULTI, key: [a, b], options: [238d20, 55466f, 9990c7, 636d31, eaf9ff]}
  learning-conditions-10: {type: MC_MULTI, key: [a, b], options: [52c716, 4ad4c6, f13487, e87611, b69fcb, "838435"]}
  learning-conditions-08: {type: MC_MULTI, key: [a, b], options: [301bed, "755482", d42d00, "894694", cabdfd, 4554e6]}
  learning-conditions-09: {type: MC_MULTI, key: [a, b], options: ["493869", 650cf2, b09cc0, 040f3d, 1dac22, 1a85e0]}
  learning-conditions-11: {type: MC_MULTI, key: [a, b], options: [1d5f6e, 96b546, 0c3f2e, 258a3f, f534d3, 892cfb]}
  learning-conditions-12: {type: NUMBERS, key: ["2", "5"], options: [0a9f4c, 47e5a0, 64a4a0, "759450", 8ee21f, 799e5d]}
  learning-conditions-14: {type: MC_MULTI, key: [a, b], options: [8383e4, a9a6f6, "275316", 90ac44, 3f7051, ee2499]}
  learning-conditions-15: {type: MC_SINGLE, key: [a], options: [9330d1, fca73d, "324683", 78f8ce, c4eec1]}
  learning-conditions-17: {type: MC_SINGLE, key: [a], options: [796e56, 8d0ee0, 0e9a67, "118510", bd4726]}
  learning-conditions-35: {type: MC_MULTI, key: [a, b], options: [534eb1, 6fb58d, 6016df, d63d57, 1ccb7e]}
  learning-conditions-21: {type: ORDER, key: [a, b, c, d, e], options: [5bd8b1, 5d4381, 0bafb7, 007e43, b49a9e]}
  learning-conditions-22: {type: MC_SINGLE, key: [a], options: [9c21da, b64e65, "100818", deee56, 759b29]}
  learning-conditions-36: {type: MC_MULTI, key: [a, b], options: [2ca720, 1aca3b, 5c7722, "279135", 749eae]}
  learning-conditions-37: {type: NUMBERS, key: ["1", "4"], options: [0fd7bf, 6482ca, 33b58a, a292de, "850975"]}
  learning-conditions-23: {type: NUMBERS, key: ["1", "3", "6"], options: [1973a6, 3994cc, 2ed95c, 1387fe, d1a0a4, 6c9e65]}
  learning-conditions-24: {type: CLOZE, key: [Langzeitgedächtnis, Kurzzeit- oder Arbeitsgedächtnis, Ultrakurzzeitgedächtnis, Langzeitgedächtnis], options: [c4003d, d6577e, efe2a5, "398991"]}
  motivation-and-feedback-27: {type: MC_SINGLE, key: [a], options: [a56132, 2daf92, 5c1fcb, d389de]}
  motivation-and-feedback-22: {type: ORDER, key: [a, b, c, d, e], options: [8bc921, "335331", d02478, 82a953, ea5a21]}
  motivation-and-feedback-03: {type: NUMBERS, key: ["2", "4"], options: [b7e6a3, c71708, 8dc5cd, 1f3f9a, 613b79, 19342c]}
  motivation-and-feedback-02: {type: MC_SINGLE, key: [a], options: [b24ce6, 52a650, 30bc74, 15fe23, 78c02e]}
  motivation-and-feedback-01: {type: MC_MULTI, key: [a, b], options: [61c9fa, e7590c, 8c6925, dbbd54, 4076a0, 4ad50d]}
  motivation-and-feedback-25: {type: CLOZE, key: [„Um sieben fehlten zehn Gedecke.“, „Ich bin dadurch in Hektik geraten.“, „Bitte melden Sie Engpässe früher.“], options: [9327b4, dcb576, 091e60]}
  motivation-and-feedback-29: {type: MC_MULTI, key: [a, b], options: [2a7c7e, 4a6924, 4a6c0b, 6e1d17, fb00e1]}
  motivation-and-feedback-06: {type: MC_SINGLE, key: [a], options: [2fcdc6, 957ddf, cfdbba, 76bd95, ccef01]}
  motivation-and-feedback-07: {type: MC_MULTI, key: [a, b], options: [48f9be, 1ca56f, "722971", 0e305b, 2e5e57, eff84f]}
  motivation-and-feedback-24: {type: CLOZE, key: [Anreiz, Motiv, Motivation], options: [5c59d0, 665c08, 0e06b8]}
  motivation-and-feedback-10: {type: MC_SINGLE, key: [a], options: [e018e9, 013d77, fd8483, 62264b, c3cb44]}
  motivation-and-feedback-08: {type: MC_MULTI, key: [a, b], options: [25304a, c035ca, 0a3182, 9bc75e, 4a5336, 7fa8b3]}
  motivation-and-feedback-32: {type: NUMBERS, key: ["2", "4"], options: [045f69, 75575d, 4b0aef, 575f96, "110733"]}
  motivation-and-feedback-11: {type: MC_SINGLE, key: [a], options: [c5cc87, d5bb9a, 0ea5e9, 609c6b, fcf6e9]}
  motivation-and-feedback-12: {type: NUMBERS, key: ["1", "5", "6"], options: [6f0601, 7c30ed, af045f, 5bf749, 3c4254, 9551e7, 93b4c8]}
  motivation-and-feedback-14: {type: MC_MULTI, key: [a, b], options: [d02ff9, a61f8d, fc1705, f0b0f3, 6024bc, 405dbf]}
  motivation-and-feedback-13: {type: MC_MULTI, key: [a, b], options: [7b475f, 6d48dd, 17f606, d2a9af, b64363]}
  motivation-and-feedback-31: {type: MC_SINGLE, key: [a], options: [d01a1c, 7d5e04, 77b6bb, 55dcfa]}
  motivation-and-feedback-16: {type: MC_MULTI, key: [a, b], options: [34f845, 07cb25, 60cef9, 32ec97, "377776", b63a8c]}
  motivation-and-feedback-17: {type: MC_MULTI, key: [a, b], options: [e8e958, 923d7f, 3ec989, "721367", 15d14d, d0bb38]}
  motivation-and-feedback-15: {type: MC_MULTI, key: [a, b], options: [262cb1, f18c16, 38b7fb, c90e2a, "823897", 66a024]}
  motivation-and-feedback-28: {type: MC_MULTI, key: [a, b], options: [70d5eb, 4ec87c, edfee2, b08e06, b8bfb4]}
  motivation-and-feedback-18: {type: MC_SINGLE, key: [a], options: [1a188d, d6df35, 48b681, e59226]}
  motivation-and-feedback-30: {type: MC_MULTI, key: [a, b, c], options: [56f32b, 4fd082, f6ff6a, "057032", 0e3319]}
  motivation-and-feedback-20: {type: MC_MULTI, key: [a, b], options: [f25843, 5e2100, 6b726f, f46b11, d0d9f3, a3fdeb]}
  motivation-and-feedback-26: {type: CLOZE, key: [öffentlicher Bereich, privater Bereich, blinder Fleck, öffentlicher Bereich], options: [6f804d, f5f158, 50cb3d, c57d7e]}
  leadership-20: {type: CLOZE, key: [kooperativ, laissez-faire, autoritär], options: [dde593, d0b88f, 10f5f7]}
  leadership-21: {type: MC_SINGLE, key: [a], options: [adbefe, 5e672e, 72b052, a5b6ad]}
  leadership-22: {type: MC_SINGLE, key: [a], options: [d12875, f11bd4, 44c501, 8c1618]}
  leadership-23: {type: MC_SINGLE, key: [a], options: [86b766, 815f08, 270f4c, 2e6f4f]}
  leadership-02: {type: MC_MULTI, key: [a, b], options: [cd0402, 86a67f, "947632", 1f546a, 44c1b5, "883890"]}
  leadership-24: {type: MC_MULTI, key: [a, b], options: ["078155", "376659", d49562, dfe03a, 2b7de5]}
  leadership-25: {type: MC_SINGLE, key: [a], options: [eb785b, 9cd2ff, d85156, f6154f]}
  leadership-06: {type: MC_MULTI, key: [a, b], options: [5643d5, 0ac31b, d8d422, 6d02d6, 739eea, 6ff2c9]}
  leadership-19: {type: CLOZE, key: [persönliche Autorität, Fachautorität, vom Betrieb, keine Form der Autorität], options: [3eccb7, e76f0d, 467c48, 3b6717]}
  leadership-08: {type: NUMBERS, key: ["2", "5"], options: [6c6026, 93ab6f, b7ce39, cfa6cd, ded8ff, 07310e]}
  leadership-26: {type: MC_MULTI, key: [a, b], options: [41fbbc, fb8fca, accbf1, db4fbe, c38800]}
  leadership-07: {type: MC_MULTI, key: [a, b], options: [dfce56, 1c262d, 45c65d, f4b350, 0d5062, 8bc843]}
  leadership-27: {type: CLOZE, key: [Organisator, Erzieher, Fachkraft], options: [c404dc, 2ec2c9, 9f242f]}
  leadership-28: {type: NUMBERS, key: ["1", "3"], options: [7b509a, 0bb8ba, 08841b, b05efb, aa84cb]}
  leadership-13: {type: MC_MULTI, key: [a, b, c], options: [05fcb7, 802c14, 5f7b8d, a8bb52, 54e06f, 4d4834]}
  leadership-29: {type: MC_MULTI, key: [a, b], options: ["458934", 67703d, 02aa7f, 0eac9d, 45c03d]}
  leadership-12: {type: MC_MULTI, key: [a, b], options: [037d6f, e2c3d2, 0807ae, 4d046d, b3162f, 288a1e]}
  leadership-30: {type: MC_MULTI, key: [a, b], options: [e6d7af, 308a7b, 993ae4, 1774d0, 3117b8]}
  leadership-10: {type: MC_MULTI, key: [a, b], options: [f14291, 8a8920, 2f4413, be356c, 6fd0bf, f3b1ab]}
  probation-25: {type: MC_SINGLE, key: [a], options: [ffe7d7, 9ee545, "906220", d6d2bd]}
  probation-26: {type: MC_SINGLE, key: [a], options: [72a974, 3b5e7b, 4518ac, cbbe9f]}
  probation-27: {type: MC_MULTI, key: [a, b], options: [2c31e8, 93b661, f3ad35, 4fb4aa, "779317"]}
  probation-28: {type: NUMBERS, key: ["2", "4", "5"], options: [054a2f, dd7314, 0cabce, 953fe0, "083470", 956bf9]}
  probation-29: {type: MC_MULTI, key: [a, b], options: ["385351", 2a51ae, 5405f6, c8547a, "582222"]}
  probation-30: {type: CLOZE, key: [Preboarding, Onboarding, Probezeitgespräch], options: [9f476c, 5e0253, c97ace]}
  probation-31: {type: MC_MULTI, key: [a, b], options: [4611b8, 09a3b9, 2de9fe, 5e79fc, be6fa2]}
  probation-07: {type: MC_MULTI, key: [a, b], options: [f9a1e8, 8240a9, "300476", 19de82, da2327]}
  probation-19: {type: NUMBERS, key: ["1", "4"], options: [ad0f69, b91625, "281602", 19a760, 167ec0, "993342"]}
  probation-09: {type: MC_MULTI, key: [a, b], options: [8efc8f, ed14d7, 047c6a, f466b9, c76f79, 47bce3]}
  probation-32: {type: ORDER, key: [a, b, c, d, e], options: ["138402", cb4565, 31bb8e, 92721e, 5899e2]}
  probation-10: {type: MC_MULTI, key: [a, b], options: [fa3453, 2b3ebc, 40a247, 38cce0, 4fb6e3, c468ca]}
  probation-33: {type: MC_SINGLE, key: [a], options: [c44e69, df2711, 4ce284, 2d6bdc]}
  probation-11: {type: MC_MULTI, key: [a, b], options: [4d8652, f3d85f, 42ebd2, 8fcc81, 5ffdb7, fbe024]}
  probation-34: {type: MC_MULTI, key: [a, b], options: [7dbe57, 082aa7, 236b9f, 16332e, 18976c]}
  probation-35: {type: MC_MULTI, key: [a, b, c], options: ["937494", 76dc6c, 08fbba, 594fcf, a18cc6]}
  probation-36: {type: CLOZE, key: [Neigung, Eingewöhnung, Eignung], options: ["828408", c3211e, fb8a99]}
  probation-16: {type: MC_MULTI, key: [a, b], options: [9582df, e9c975, d6d069, cc9772, 9f054f, fabe87]}
  probation-14: {type: MC_SINGLE, key: [a], options: [e2f3d0, 5d7319, 9c72b9, 981cb8]}
  probation-01: {type: MC_MULTI, key: [a, b], options: [516ae1, "708310", 35dd8a, 9d841f, 06c0af, 7a2151]}
  probation-03: {type: MC_SINGLE, key: [a], options: ["265337", 8e7f53, 66f6d4, 7bd2d4]}
  probation-05: {type: MC_SINGLE, key: [a], options: [fc748a, eeef4e, 1d56f0, da0412]}
  probation-20: {type: NUMBERS, key: ["2", "5", "6"], options: [5016e4, a05f3e, 6314ed, de9939, dfc350, "887640"]}
  probation-22: {type: CLOZE, key: [15. Dezember, 5. Oktober], options: [6769c6, 9c2968]}
  learning-objectives-33: {type: MC_SINGLE, key: [a], options: [d505ba, cc3981, 1dc693, b3d677]}
  learning-objectives-32: {type: NUMBERS, key: ["1", "3", "4"], options: [562ece, 27647e, e28f78, 47c19d, 8f93de, 5fb5e5]}
  learning-objectives-01: {type: MC_SINGLE, key: [a], options: [b616b8, a3f3f7, 3351d5, 69bcc0, "307102"]}
  learning-objectives-02: {type: MC_MULTI, key: [a, b], options: [54dc27, b80a35, 20cd06, b52f25, 8b1188, b065ab]}
  learning-objectives-26: {type: MC_SINGLE, key: [a], options: [4656b0, 7fd3b1, 04aabb, 57ce3e, "304562"]}
  learning-objectives-37: {type: MC_MULTI, key: [a, b], options: [e54f83, "875250", 513d6b, "449074", c42bbe]}
  learning-objectives-05: {type: NUMBERS, key: ["2", "5", "6"], options: [c7f71c, d945ef, d55fb1, befc78, 05bea7, 1a441c, 14d2f6]}
  learning-objectives-06: {type: MC_SINGLE, key: [a], options: [6ad2f4, 7da251, a00a63, 74ea56, 07bbb2]}
  learning-objectives-04: {type: ORDER, key: [a, b, c, d], options: [9db2ce, d5f04b, 9f9c18, 6f898a]}
  learning-objectives-07: {type: MC_MULTI, key: [a, b], options: [916f33, 2c44f8, 48ea6e, 7fc696, 87b875, ea0101]}
  learning-objectives-08: {type: MC_SINGLE, key: [a], options: [06253f, 5a846c, 18968e, 19bf4b, 4c22fb]}
  learning-objectives-10: {type: MC_SINGLE, key: [a], options: [0193e1, 092f77, 98595d, 30d0da, ff17b3]}
  learning-objectives-09: {type: MC_MULTI, key: [a, b], options: [0b04ed, dda5cf, edd1f0, 52cd9a, dcaf2d, 544c1c]}
  learning-objectives-11: {type: MC_MULTI, key: [a, b], options: [c7c328, b0bbac, 8c0a9d, bc348b, ce3192, 0a1f8b]}
  learning-objectives-12: {type: MC_MULTI, key: [a, b], options: [ee0a01, b3875f, a5fabf, f2e764, 03f48b, d2cc3c]}
  learning-objectives-14: {type: MC_MULTI, key: [a, b], options: [b3de3e, 90a10e, 4f83cc, 890e25, 5da0b9, "741827"]}
  learning-objectives-35: {type: MC_MULTI, key: [a, b], options: [a8117a, d3da07, 294f88, 64d11e, "704630"]}
  learning-objectives-15: {type: MC_MULTI, key: [a, b], options: ["694567", 378ea6, e6e725, d38ee4, c47752, da8c2a]}
  learning-objectives-18: {type: MC_MULTI, key: [a, b], options: [d38de8, 1f51ad, 3e2ca9, ac96cf, f19015, cba5a4]}
  learning-objectives-16: {type: MC_MULTI, key: [a, b], options: [d1be74, 9ce2bd, ca9aa6, cac962, 6aa475, 76c7af]}
  learning-objectives-36: {type: MC_SINGLE, key: [a], options: [9083aa, "020170", dde8be, 0cd561]}
  learning-objectives-25: {type: MC_MULTI, key: [a, b, c], options: [cbf913, e9eb31, 7f7582, a98eda, 3b1292, 2a7630]}
  learning-objectives-23: {type: MC_MULTI, key: [a, b], options: [edc9a1, c12a20, 36c163, fd683b, a2e8c6, 981a8f]}
  learning-objectives-24: {type: MC_SINGLE, key: [a], options: [ccebd3, 202e66, dae4bf, 31b103, c5f127]}
  learning-objectives-27: {type: CLOZE, key: [Groblernziel, Feinlernziel, Richtlernziel, Groblernziel], options: [4d0161, 9233c7, 6f9bd5, 491dab]}
  learning-objectives-28: {type: CLOZE, key: [Bedingung, Beurteilungsmaßstab, Endverhalten], options: [cb4237, fcb29d, bd938c]}
  learning-objectives-29: {type: CLOZE, key: [kognitiv, Reorganisation, Fachkompetenz], options: [f2ff83, "008177", 48eb63]}
  learning-objectives-34: {type: MC_MULTI, key: [a, b, c], options: [0e2cab, 0a3088, 5540e5, e3a0ba, e160ed]}
  learning-objectives-30: {type: CLOZE, key: [Fähigkeit, Fertigkeit, Kenntnis, Handlungsfähigkeit], options: [1bb41b, e5f840, "034146", 019abe]}
  learning-objectives-31: {type: NUMBERS, key: ["3", "6"], options: [1ddb97, ccb5b8, 12db82, 15df02, b425aa, bff0f0]}
  learning-objectives-19: {type: NUMBERS, key: ["2", "5"], options: [39aaab, 422e62, 6061db, 4e03e4, "676106", "795865"]}
  learning-objectives-38: {type: MC_MULTI, key: [a, b], options: [6c4ec5, b0ac56, 7eeccb, d80e46, ed58fd]}
  work-assignments-30: {type: MC_MULTI, key: [a, b], options: [4c22f3, 58bb1b, ccfba8, 613c15, 8a16ca]}
  work-assignments-19: {type: MC_SINGLE, key: [a], options: [200d76, 4d73d0, 25c795, 08571e]}
  work-assignments-02: {type: MC_SINGLE, key: [a], options: [3fce22, 91820d, 81fac6, 69f974, e592a9]}
  work-assignments-01: {type: MC_MULTI, key: [a, b], options: [7b7a72, 2c2369, 32c51f, 20bcea, bb33a5, 9c5280]}
  work-assignments-04: {type: MC_MULTI, key: [a, b], options: [80dbdc, eb42aa, 9d19ef, 8a5030, fbc6d6, 3ac92c]}
  work-assignments-07: {type: NUMBERS, key: ["2", "4", "5"], options: [7fb36d, 7ede75, c80ecb, 3aa47e, 0d5ef1, a9d058, 2d1d83]}
  work-assignments-06: {type: MC_MULTI, key: [a, b], options: [7874fe, 796ef0, cb3c10, ec3a3e, 9969f6, 3e50a9]}
  work-assignments-29: {type: MC_MULTI, key: [a, b], options: [beaf78, 223a05, cedeb8, 9331be, bb4c11]}
  work-assignments-08: {type: MC_MULTI, key: [a, b], options: [2fa1b9, a6bf04, f5f420, c2816c, 5306e9, fbd179]}
  work-assignments-32: {type: MC_SINGLE, key: [a], options: [b06c20, 8d1c62, "962203", a87dff]}
  work-assignments-09: {type: MC_MULTI, key: [a, b], options: [9dd1a4, 2aa938, "847758", 0be013, 000c64, 3da6ff]}
  work-assignments-10: {type: MC_SINGLE, key: [a], options: [404c1c, 48921f, 857bf1, 606ddc, 1180d9]}
  work-assignments-31: {type: MC_MULTI, key: [a, b], options: [24f047, ef8da4, ad53ec, 1bbaa6, 07d4b8]}
  work-assignments-11: {type: NUMBERS, key: ["1", "3", "5"], options: [9f689f, ba2133, f414ef, 3bdec6, "205126", cb3d98]}
  work-assignments-33: {type: MC_MULTI, key: [a, b], options: [9fd2ac, f9d68e, 1575e9, 8923cb, 89f6cd]}
  work-assignments-15: {type: MC_MULTI, key: [a, b], options: [2731e8, 0ffd2b, d70db7, bb0b9b, 74ac2e, 29150d]}
  work-assignments-16: {type: MC_MULTI, key: [a, b, c], options: [a4bd98, a6ca80, 9c559b, 73ff0e, 63d4a4, 873f18]}
  work-assignments-17: {type: MC_SINGLE, key: [a], options: [18f01e, b90f9b, a079ca, bce210, 7f3972]}
  work-assignments-14: {type: MC_MULTI, key: [a, b], options: [6d7ae4, 01d2bf, f4fd90, 0a241c, 783ce1, e174a5]}
  work-assignments-27: {type: MC_SINGLE, key: [a], options: [34d697, "541243", e7ea24, f87dbd]}
  work-assignments-25: {type: CLOZE, key: [Job-Enlargement, Job-Enrichment, Job-Rotation], options: [9652d0, 909d8d, 50e22c]}
  work-assignments-26: {type: NUMBERS, key: ["1", "3", "6"], options: [d05edc, d772c5, 4f6e0f, 20b277, ba2e15, "426628"]}
  work-assignments-28: {type: CLOZE, key: [sozial, ökologisch, ökonomisch], options: [3bdcf1, de2c2d, f7f1c2]}
  work-assignments-22: {type: MC_MULTI, key: [a, b], options: [544f50, 5d7423, 26a038, e492b0, 59f6b4, 9076c6]}
  work-assignments-24: {type: CLOZE, key: [Do, Plan, Act, Plan], options: [4a038c, 35d567, 553dd9, 5c36ef]}
  work-assignments-13: {type: MC_MULTI, key: [a, b], options: [c541bf, de7b17, e30f32, 648f08, 6ba7ea, ca6c7a]}
  trainer-led-methods-31: {type: ORDER, key: [a, b, c, d], options: [7d47ab, 486f25, 5479d2, c57e0e]}
  trainer-led-methods-01: {type: MC_MULTI, key: [a, b, c], options: [96a204, 45e2b6, "767926", 912f86, 5deeff, a7d1bc]}
  trainer-led-methods-02: {type: MC_SINGLE, key: [a], options: [3c0c86, "441680", d1988e, 7a3d4d]}
  trainer-led-methods-03: {type: MC_SINGLE, key: [a], options: [0a5ae9, 65a76c, 654a7a, c1808e, e601d6]}
  trainer-led-methods-04: {type: MC_MULTI, key: [a, b], options: [c300e8, 47c31b, 93bf59, 6c182f, e49584, "703629"]}
  trainer-led-methods-08: {type: CLOZE, key: [Kernpunkt, Begründung, Lernabschnitt, Kernpunkt], options: [ba344b, 25d3e4, dbf227, e18e79]}
  trainer-led-methods-09: {type: MC_SINGLE, key: [a], options: [7bdaf1, e5c700, b2369b, 9f5139]}
  trainer-led-methods-10: {type: MC_MULTI, key: [a, b], options: [9dc8d9, 153fc8, cb6d8c, 72b505, 47fa98, 90f894]}
  trainer-led-methods-32: {type: MC_MULTI, key: [a, b, c], options: [17fbb7, 8c3235, 6bfa10, cc6b87, 9f5bb0]}
  trainer-led-methods-12: {type: MC_MULTI, key: [a, b], options: [f0ec92, 11088e, d53bc0, fc45f1, 98900b, 3750ef]}
  trainer-led-methods-11: {type: MC_SINGLE, key: [a], options: [9db11f, 0b108a, b85b95, 693f63, 7eac48]}
  trainer-led-methods-13: {type: NUMBERS, key: ["1", "3", "4"], options: ["185213", 0f15dd, 1b6588, f06d03, d69806, 3f6f12]}
  trainer-led-methods-15: {type: MC_SINGLE, key: [a], options: ["162447", 2106cd, d81e94, 1080ae, 11f2ae]}
  trainer-led-methods-17: {type: MC_SINGLE, key: [a], options: [560ce9, c4cec1, 71211f, dbe8df, b5957c]}
  trainer-led-methods-14: {type: MC_MULTI, key: [a, b], options: [d240ed, 1aeaed, d8507c, 23f47e, 467b9f, 5c47b2]}
  trainer-led-methods-33: {type: MC_MULTI, key: [a, b], options: [7438d2, 211c96, 96d337, c30416, 5bd0a8]}
  trainer-led-methods-23: {type: CLOZE, key: [geschlossene Frage, Alternativfrage, offene Frage, geschlossene Frage], options: [0999af, 944a83, 603cf5, 8030c8]}
  trainer-led-methods-24: {type: NUMBERS, key: ["1", "4", "6"], options: [38e8e3, f34e8f, c94d40, 9760f8, 46936a, 8440ef]}
  trainer-led-methods-26: {type: MC_SINGLE, key: [a], options: [1a87cb, 4e2280, 0c2729, 6f2147, f33fd4]}
  trainer-led-methods-06: {type: MC_MULTI, key: [a, b], options: [ea8390, 7a49dc, 09fa0f, 61fc59, 838ab7, b10d3d]}
  trainer-led-methods-07: {type: NUMBERS, key: ["2", "5", "6"], options: [e20657, 547b01, b436a6, b5b167, fb88aa, ee1409, 850c0c]}
  trainer-led-methods-34: {type: MC_MULTI, key: [a, b], options: [a7e5ec, 5b99d5, a24ede, dfd110, "991716"]}
  trainer-led-methods-18: {type: CLOZE, key: [Vier-Stufen-Methode, Lehrgespräch, Demonstration, Vier-Stufen-Methode], options: [d9f0a5, c4b790, d23cc3, e04de1]}
  trainer-led-methods-19: {type: MC_MULTI, key: [a, b], options: [b4d523, 7b98c9, 6c986d, 55afcd, 21a90f, 5f054f]}
  trainer-led-methods-27: {type: CLOZE, key: [erarbeitend, Arbeit im Plenum, induktiv], options: [8b8e0c, 43c1f3, 0c4d01]}
  trainer-led-methods-21: {type: MC_MULTI, key: [a, b], options: [98f455, a544c6, 1358d8, 1b4e64, 9325ec, a546a5]}
  trainer-led-methods-28: {type: MC_MULTI, key: [a, b], options: [ee45ba, 2ff2cf, bd2f26, 4d52b4, 86b62a, b4d450]}
  trainer-led-methods-29: {type: NUMBERS, key: ["2", "5"], options: [838d9c, 0b4d1c, dd3a26, 130d55, 0c51fe, 9f61c1]}
  trainer-led-methods-30: {type: MC_SINGLE, key: [a], options: [ad7bb3, b82b15, 4f210d, a34d83, a57a6b]}
  learner-led-methods-33: {type: ORDER, key: [a, b, c, d, e, f], options: [6b8f1e, febebc, c15830, e8a9c7, 75041c, db000f]}
  learner-led-methods-36: {type: MC_MULTI, key: [a, b], options: [b8019a, d85534, 1784b5, 293c42, 97c85c]}
  learner-led-methods-03: {type: CLOZE, key: [Leitsatz, Arbeitsplan, Kontrollbogen], options: ["825535", 24c30a, 18ff67]}
  learner-led-methods-02: {type: MC_MULTI, key: [a, b], options: [70d175, e2097d, 6ff00b, 05ceb7, "133241", 1d565e]}
  learner-led-methods-01: {type: ORDER, key: [a, b, c, d, e, f], options: [34ff19, b915c2, 32614a, 0fe1d6, f629ef, 34cc82]}
  learner-led-methods-04: {type: MC_SINGLE, key: [a], options: [415ae4, 1c5082, 9c998d, 620a03, d7e009]}
  learner-led-methods-08: {type: NUMBERS, key: ["2", "3", "7"], options: [9e323f, cd121b, c992c8, 67e63c, 5f0fba, 8a2b2f, 7433d4]}
  learner-led-methods-07: {type: MC_MULTI, key: [a, b], options: [915fb1, 98fa53, "882333", 70dd9b, 8bccb9, d2e995]}
  learner-led-methods-05: {type: MC_SINGLE, key: [a], options: [6b7476, "010004", 97728a, 7ed5df, d8ee84]}
  learner-led-methods-06: {type: MC_MULTI, key: [a, b, f], options: [5fcb0c, 857e84, "276839", 860cc2, 6308b2, 631dfc]}
  learner-led-methods-09: {type: MC_MULTI, key: [a, b], options: [29ffad, f14152, fc95e4, 3af000, a1a672, 9ea6c0]}
  learner-led-methods-10: {type: MC_SINGLE, key: [a], options: [ea4013, d30ec3, "859536", 243bcb, 2b633b]}
  learner-led-methods-12: {type: NUMBERS, key: ["1", "3", "4"], options: ["088730", 122a57, 1b912f, 5917e1, 6544ad, 8a72e5]}
  learner-led-methods-11: {type: MC_MULTI, key: [a, b], options: [29d093, 6268a1, b6f6fe, 4262be, afcfca, "715627"]}
  learner-led-methods-14: {type: MC_MULTI, key: [a, b], options: [fd436a, e386f1, dbc45c, 8d6361, a4c357, 25c515]}
  learner-led-methods-15: {type: MC_MULTI, key: [a, b], options: [cecf60, "725028", 366eb1, 2eaeff, ccb354, f5c680]}
  learner-led-methods-34: {type: MC_SINGLE, key: [a], options: [792ee2, "090507", d85534, "093794"]}
  learner-led-methods-16: {type: MC_MULTI, key: [a, b], options: ["879982", 0c00a3, "152477", 8f1f97, 09d0cb, 2b9f21]}
  learner-led-methods-17: {type: MC_MULTI, key: [a, b], options: [1817d6, e8c00f, 5a7e71, f63c70, d20744, a13b19]}
  learner-led-methods-18: {type: MC_MULTI, key: [a, b], options: [5abb95, 7f93ea, bf1406, 8ae257, e98c29, 12e22d]}
  learner-led-methods-19: {type: MC_SINGLE, key: [a], options: [6de966, fd9fa0, de25a0, ec9e26, 6288e0]}
  learner-led-methods-35: {type: MC_SINGLE, key: [a], options: ["090507", 37681e, 5b554b, b8019a]}
  learner-led-methods-37: {type: MC_MULTI, key: [a, b], options: [3b828c, 9771fb, 123d37, b380e7, 14973c]}
  learner-led-methods-25: {type: MC_MULTI, key: [a, b], options: [74e9c5, f4389e, "673560", c4f543, "786422", 03eb18]}
  learner-led-methods-28: {type: MC_MULTI, key: [a, b], options: [3a19f5, "570087", a8716d, b0e7cb, 583fe8, a394dd]}
  learner-led-methods-13: {type: CLOZE, key: [Fallmethode, Erkundung, Leittextmethode, Projektmethode], options: [c824df, 6dea8f, 8d92b8, c47f99]}
  learner-led-methods-29: {type: NUMBERS, key: ["2", "5"], options: [c20e4d, e2fc87, 13cf78, 618d5b, 3afb91, 499c11]}
  learner-led-methods-20: {type: MC_MULTI, key: [a, b], options: [95d813, ffc021, 1ea3d9, bf691d, eb1fec, f436cb]}
  learner-led-methods-31: {type: MC_SINGLE, key: [a], options: [5fbfb1, 6969c2, "456272", 71eb09]}
  learner-led-methods-24: {type: CLOZE, key: [Einpunktabfrage, Kartenabfrage, Mehrpunktabfrage, Blitzlicht], options: [df91d9, f42a59, ee6fb3, 6f3b0e]}
  learner-led-methods-23: {type: ORDER, key: [a, b, c, d, e], options: [9993dd, fc35f8, a5d097, 09be28, 7bac32]}
  learner-led-methods-32: {type: CLOZE, key: [Retrospektive, Review, Stand-up], options: [42357f, f3c64e, ea8a7d]}
  training-media-23: {type: MC_MULTI, key: [a, b], options: [6e17fc, 10c722, 4ce102, 07ffee, f7d9a9]}
  training-media-24: {type: MC_MULTI, key: [a, b], options: ["142899", 24fa08, f683a0, 8fd300, 3caf5e]}
  training-media-28: {type: MC_MULTI, key: [a, b], options: ["189227", 504cf1, 47329d, 1c4974, 9cec1e]}
  training-media-19: {type: MC_MULTI, key: [a, b], options: [b96fbd, c3d735, 5517d1, "556178", ebe009]}
  training-media-01: {type: MC_SINGLE, key: [a], options: [bee470, 89d11b, d9cb4c, b071a3, 55ed8c]}
  training-media-02: {type: MC_MULTI, key: [a, b], options: [c32239, "675555", 5ef58b, e75c9a, 70534a, 36d186]}
  training-media-03: {type: CLOZE, key: [Lehrmittel, Arbeitsmittel, Lernmittel, Werkstoffe und Fachliteratur], options: [cb6a6e, 7617e2, 16a9b2, c8d060]}
  training-media-04: {type: MC_MULTI, key: [a, b], options: [61604a, f9ce7d, a3a9af, bce61d, b73e30, cd004a]}
  training-media-26: {type: MC_MULTI, key: [a, b], options: [f39c52, 75f6af, 8de183, 13e7d6, 1d1b2c]}
  training-media-07: {type: MC_SINGLE, key: [a], options: [e6a3a5, e9dcca, b63f4d, 434eb2, 58b808]}
  training-media-08: {type: MC_MULTI, key: [a, b], options: [9d166f, f21fa7, f6c368, 397ed4, 3ad36a, 3bc103]}
  training-media-09: {type: NUMBERS, key: ["1", "3", "5"], options: [71f135, f64ffc, 938cd7, 90acd4, bdbb73, 701bc0]}
  training-media-30: {type: MC_MULTI, key: [a, b], options: [a27bc1, bbc896, d77c9f, 9643eb, "877189"]}
  training-media-17: {type: MC_MULTI, key: [a, b], options: [db2eeb, 3a4355, 6e052d, defe9b, 0a2f02, dfa6a5]}
  training-media-20: {type: MC_MULTI, key: [a, b], options: [3b40e9, d9e5e4, "548414", 4c8311, 32a364, 517ed2]}
  training-media-21: {type: MC_MULTI, key: [a, b], options: ["299077", 4120b0, "741151", bbf3e6, 1ba2bb, a410a5]}
  training-media-25: {type: CLOZE, key: [Pinnwand, Video, Originalgegenstand], options: [17a68f, 859d77, 19e5a5]}
  training-media-27: {type: MC_SINGLE, key: [a], options: [b17f97, 834bb5, "835841", 5947e6, 9e0ed0]}
  training-media-11: {type: MC_MULTI, key: [a, b], options: [3fc217, 64bf6e, b79dd2, ba75e0, 07d8e3, "344163"]}
  training-media-16: {type: MC_SINGLE, key: [a], options: [a84bef, 4e3037, 5b4929, ea1971, 97dce3]}
  training-media-29: {type: MC_SINGLE, key: [a], options: [c7fc35, c8373c, fd6c3b, 80eb90, 804ddc]}
  training-media-10: {type: NUMBERS, key: ["2", "4"], options: [f87263, 138cdd, 706df3, e48f71, "503858"]}
  learning-difficulties-29: {type: MC_SINGLE, key: [a], options: [4d3228, 93be49, 21f405, 686eee, 911d2b]}
  learning-difficulties-05: {type: MC_SINGLE, key: [a], options: [129d76, fab982, b60e6d, 00e9ab, cbd763]}
  learning-difficulties-31: {type: MC_MULTI, key: [a, b], options: [a2cc4a, b9faff, 14efd7, dd5a43, 04edef]}
  learning-difficulties-34: {type: MC_MULTI, key: [a, b], options: [43c751, dcc7d6, c81f73, 7ef5d3, bea9e6]}
  learning-difficulties-32: {type: MC_MULTI, key: [a, b], options: [d7a3e3, 1ef642, f180bf, b9d303, b4bf24]}
  learning-difficulties-33: {type: MC_MULTI, key: [a, b], options: [689b0c, "264255", 58e408, c91a2d, 6a0f86]}
  learning-difficulties-09: {type: MC_MULTI, key: [a, b], options: [3e5541, a70d5f, 739f3b, 8ebc4f, b510d9]}
  learning-difficulties-30: {type: NUMBERS, key: ["2", "4", "5"], options: [90cd04, f7f69d, d0664c, b04335, 5547c7]}
  learning-difficulties-01: {type: MC_MULTI, key: [a, b, c], options: [d4212c, 8e2554, 4c6cda, 8ca397, e28538, "945584"]}
  learning-difficulties-35: {type: NUMBERS, key: ["1", "3"], options: [a416ec, edbdc1, 93dc51, 0d27d7, ca304e]}
  learning-difficulties-02: {type: MC_SINGLE, key: [a], options: [de16b6, 8284de, bbc06b, 7a83a7, b4213e]}
  learning-difficulties-38: {type: MC_SINGLE, key: [a], options: [d8c401, c72fc0, 1129d6, 17e107]}
  learning-difficulties-17: {type: MC_MULTI, key: [a, b], options: [de0c6f, f699ed, cf16c6, 23227b, 9cdcf9, dc030e]}
  learning-difficulties-18: {type: MC_MULTI, key: [a, b], options: [aeeda3, 76ef06, 1b8ad4, 5bfcab, b700a3, 26a316]}
  learning-difficulties-20: {type: MC_SINGLE, key: [a], options: [e46a48, 8f2a6d, 79fb3a, a89955]}
  learning-difficulties-41: {type: MC_MULTI, key: [a, b], options: [d13110, ddd4fb, 5bd4be, 67d576, de17c0]}
  learning-difficulties-40: {type: MC_MULTI, key: [a, b], options: [cebe30, a49f9e, de576e, dd83d5, 9e738a]}
  learning-difficulties-39: {type: NUMBERS, key: ["2", "5"], options: ["246934", 4e4725, f74e6d, 80d704, 21cb18]}
  learning-difficulties-24: {type: MC_MULTI, key: [a, b, f], options: [3cb173, 4b4fec, b52806, c38a1b, 5cf2d5, d577e3]}
  learning-difficulties-25: {type: MC_MULTI, key: [a, b, f], options: ["154855", b202e8, 0c87ea, 58060b, 669f5f, 202c95]}
  learning-difficulties-36: {type: MC_SINGLE, key: [a], options: [f91e37, "583941", d2e989, ddd6a9, fad538]}
  learning-difficulties-37: {type: MC_MULTI, key: [a, b], options: [75fcd3, 3cee65, f3d2c6, 6b8623, f0c23e]}
  learning-difficulties-16: {type: CLOZE, key: [Agentur für Arbeit, Senior Expert Service, Kammer], options: [80c39b, c35aad, 829b98]}
  learning-difficulties-11: {type: MC_MULTI, key: [a, b, f], options: [585b3c, 7c1ba6, 56314d, a8adff, 84bca3, ce8702]}
  learning-difficulties-15: {type: MC_SINGLE, key: [a], options: [e75e99, e83755, 15855b, 2ec19d, ba1b18]}
  learning-difficulties-21: {type: MC_SINGLE, key: [a], options: [dc8127, 95c57c, bede50, c418b3]}
  learning-difficulties-13: {type: CLOZE, key: [Rationalisierung, Regression, Kompensation], options: [6765c4, 884d23, a56ce4]}
  learning-difficulties-14: {type: CLOZE, key: [retroaktive Hemmung, affektive Hemmung, proaktive Hemmung], options: [7f922a, 7b7719, a17395]}
  high-achievers-03: {type: MC_MULTI, key: [a, b], options: [41f4cd, fc3bca, 966d4c, b9411b, de5051, 9b6db1]}
  high-achievers-02: {type: MC_MULTI, key: [a, b], options: [71c10f, 3239d9, 8874f2, 06463c, 1bf46f, e74bc6]}
  high-achievers-11: {type: MC_MULTI, key: [a, b], options: [9d67b9, 3f6446, a60834, 28d6ee, 9e427e]}
  high-achievers-21: {type: MC_MULTI, key: [a, b], options: [4e9bab, ddb4bc, 5764f3, d6c5db, f16f18]}
  high-achievers-20: {type: MC_SINGLE, key: [a], options: [ea5afd, 21c5b8, 5292ed, d32bbe, 461b47]}
  high-achievers-05: {type: MC_MULTI, key: [a, b], options: [2cb1c6, a43de4, a3723b, d9e345, "052504"]}
  high-achievers-06: {type: NUMBERS, key: ["2", "4"], options: [6f9599, 33b208, daba74, 601c18, 080fb4, 59c447]}
  high-achievers-12: {type: MC_MULTI, key: [a, b, f], options: [8bdd89, af067c, de30f3, 4e9ab4, 0b0e91, 8a8d39]}
  high-achievers-13: {type: MC_MULTI, key: [a, b], options: [d2d517, 83c69f, 0292cc, ccb21e, f6efa7, 0f33c6]}
  high-achievers-14: {type: MC_MULTI, key: [a, b], options: [91aded, 9a9261, 21d237, bdfb3b, 3fb2f2, d70bfd]}
  high-achievers-18: {type: MC_SINGLE, key: [a], options: [b223f9, a60860, ae5c69, e67540, 211f40]}
  high-achievers-17: {type: MC_MULTI, key: [a, b], options: [14c419, b2eab2, d7ab86, 7be972, 2f4064, 0ba3ee]}
  high-achievers-24: {type: MC_SINGLE, key: [a], options: [c7af23, 8b8036, 78254c, ecd420, c2e70d]}
  high-achievers-19: {type: MC_MULTI, key: [a, b], options: [57442c, 3022d0, ec75e9, "281543", f18aed]}
  high-achievers-22: {type: MC_SINGLE, key: [a], options: [8b0cff, eea8bd, 0fe16c, 35fc32, 8d9102]}
  high-achievers-23: {type: CLOZE, key: [6 Monate, 12 Monate], options: [859b09, 701c01]}
  high-achievers-25: {type: CLOZE, key: [Verkürzung, vorzeitige Zulassung, Zusatzqualifikation], options: [c51c6b, f18b5a, fee7a6]}
  high-achievers-26: {type: NUMBERS, key: ["2", "4"], options: ["082372", 9822c4, 7f8500, b459af, cc79c4]}
  personal-development-23: {type: MC_SINGLE, key: [a], options: [38a3f6, a69010, e21723, 53551b, a26cd7]}
  personal-development-22: {type: MC_MULTI, key: [a, b], options: [b8346a, 637a62, 9a948b, 3a17c4, 4ccd13]}
  personal-development-01: {type: MC_MULTI, key: [a, b], options: [83bf03, 2b0af0, 9935ef, be69fd, bc7e9c, 7d875e]}
  personal-development-02: {type: MC_MULTI, key: [a, b], options: [fa4102, 5576da, c6d847, ac5dac, 3cf970, 21ac67]}
  personal-development-08: {type: MC_SINGLE, key: [a], options: [d9d078, f516d5, a10a3b, 277f3b]}
  personal-development-09: {type: MC_MULTI, key: [a, b], options: [a7d166, bef88d, 9161c3, 5fb4b9, 177b55, a88a87]}
  personal-development-26: {type: MC_MULTI, key: [a, b], options: [e77d81, 2384f3, 1b8352, c561b3, 83872b]}
  personal-development-27: {type: CLOZE, key: [informelle Führung, Mitläufer, Sündenbock], options: [e5e209, 074cdd, 5abc0c]}
  personal-development-11: {type: NUMBERS, key: ["2", "3"], options: [9d265e, a9cc8f, 27474f, b7579b, 6c571d, b740bf]}
  personal-development-12: {type: MC_SINGLE, key: [a], options: [c2bfe4, dc6ebd, "470341", ba32d6, "413769"]}
  personal-development-28: {type: MC_MULTI, key: [a, b], options: [e1ca16, 4a2d6f, a71f3c, b1e721, 141ba9]}
  personal-development-13: {type: MC_MULTI, key: [a, b], options: [7da5c0, 68060f, 53ab16, a497e5, 64d3c6, 596f18]}
  personal-development-29: {type: NUMBERS, key: ["1", "4", "6"], options: [ebbd58, "082244", "726238", b433f8, "788233", fc6a47]}
  personal-development-16: {type: MC_MULTI, key: [a, b], options: [7c32e5, aa67d3, "529426", 6f45cb, b6c96d, bf2d5b]}
  personal-development-21: {type: MC_MULTI, key: [a, b], options: [0e6190, 0ba0b7, 3aaa8a, e4d715, 964d63]}
  personal-development-24: {type: MC_SINGLE, key: [a], options: [88444d, 3b6880, 3aaa8a, 0be1da, f9f095]}
  personal-development-25: {type: NUMBERS, key: ["2", "3", "5"], options: [fa3dd8, "018842", 5fda20, 69c5a5, a2b559]}
  personal-development-19: {type: ORDER, key: [a, b, c, d, e], options: ["865029", a0bde1, 9a4949, 74b878, 8e12c7]}
  personal-development-06: {type: MC_SINGLE, key: [a], options: [759cf9, c703dc, 5f2d63, 8fc391, 109e0a]}
  personal-development-20: {type: CLOZE, key: [autogen, endogen, Pessimismus], options: [1670d8, 0f0776, b67cab]}
  communication-and-conflict-29: {type: MC_MULTI, key: [a, b], options: [788f09, ca85d9, ce8019, ac608d, c120e3]}
  communication-and-conflict-30: {type: MC_SINGLE, key: [a], options: [7254f9, 4d6bc6, 0fc4cf, b6380a]}
  communication-and-conflict-01: {type: CLOZE, key: [Beziehung, Sachinhalt, Selbstkundgabe, Appell], options: ["802144", 8752e3, e44eec, b74386]}
  communication-and-conflict-02: {type: MC_MULTI, key: [a, b], options: [ed985e, e06464, c0ae49, d15392, abeeba, 42ef78]}
  communication-and-conflict-03: {type: MC_MULTI, key: [a, b], options: [e85f55, 4475a5, 65320a, 89761a, bb9230, b05712]}
  communication-and-conflict-04: {type: MC_SINGLE, key: [a], options: [1fd905, 23f508, 4b0074, 0a0aab, "744027"]}
  communication-and-conflict-05: {type: MC_MULTI, key: [a, b], options: [e87cdd, 8130b8, 05ec82, "563616", 8122bc, d74a8e]}
  communication-and-conflict-31: {type: MC_MULTI, key: [a, b], options: ["768657", 2c4a2d, 5640e7, "335170", bec183]}
  communication-and-conflict-07: {type: MC_SINGLE, key: [a], options: [3d5824, a54cb8, 5fc037, baa821, b9e29e]}
  communication-and-conflict-32: {type: MC_SINGLE, key: [a], options: [1d8730, 937a0a, 6bb201, "782482"]}
  communication-and-conflict-25: {type: NUMBERS, key: ["2", "3", "5"], options: [fdd5b3, bf3def, 1c19ad, 08a2a9, 04143b, 5780f4]}
  communication-and-conflict-26: {type: ORDER, key: [a, b, c, d], options: [6ec380, 0cb046, df0cd6, 6dac42]}
  communication-and-conflict-33: {type: CLOZE, key: [intrapersonell, interpersonell], options: [33bf6f, fbb27f]}
  communication-and-conflict-34: {type: ORDER, key: [a, b, c, d], options: [d5f4ac, 5666e9, ed6509, c89f61]}
  communication-and-conflict-09: {type: CLOZE, key: [Beurteilungskonflikt, Verteilungskonflikt, Zielkonflikt], options: [48ad6d, e60074, 6a1b2b]}
  communication-and-conflict-35: {type: ORDER, key: [a, b, c, d, e], options: [fbaa28, c744c5, e18725, 2a6284, cb98d4]}
  communication-and-conflict-36: {type: MC_MULTI, key: [a, b], options: [49878d, "079361", ffde13, a76c3a, 8c1475]}
  communication-and-conflict-12: {type: MC_SINGLE, key: [a], options: [2abb2f, 394abd, 0aa2fc, 9809f3, cd6ab7]}
  communication-and-conflict-14: {type: NUMBERS, key: ["2", "5"], options: [c86932, aa9a3f, 744a3b, 3eedd9, 204b7a, ac9a9b]}
  communication-and-conflict-37: {type: MC_MULTI, key: [a, b], options: [1476ba, c740f7, 8e64a3, fe4802, a3e38b]}
  communication-and-conflict-39: {type: NUMBERS, key: ["1", "4", "6"], options: [00d553, a1c2d0, 8d977b, 4c828f, fd9b47, d2234e]}
  communication-and-conflict-24: {type: MC_SINGLE, key: [a], options: [47deb7, 0e8f9c, 1f7975, cadf00, 3c2945]}
  communication-and-conflict-38: {type: MC_MULTI, key: [a, b], options: [db118b, 6d2629, b1c346, 5400cc, "206781"]}
  communication-and-conflict-16: {type: MC_MULTI, key: [a, b, c], options: [5bbff2, "771035", 20ad10, d84c87, bbe797, f875ab]}
  communication-and-conflict-40: {type: MC_SINGLE, key: [a], options: ["515663", 70c6ce, efb66a, bf94f4]}
  communication-and-conflict-18: {type: MC_SINGLE, key: [a], options: [54a4b5, 6748ca, 44fc39, e931f2, f01741]}
  communication-and-conflict-19: {type: MC_MULTI, key: [a, b], options: [1720c9, d09ee2, 16ea6e, fec3e8, 0ee9af, a3be2f]}
  communication-and-conflict-41: {type: MC_MULTI, key: [a, b], options: [ca63b6, 45e717, 598b0a, 19bc88, 70607d]}
  warning-and-termination-19: {type: MC_MULTI, key: [a, b], options: [88e25f, ff31cb, c0d6fa, 82e7ba, "277808"]}
  warning-and-termination-21: {type: CLOZE, key: [aus wichtigem Grund, schriftlich, in der Kündigung], options: [6a7ef1, 07397d, dbf8b7]}
  warning-and-termination-14: {type: MC_MULTI, key: [a, b], options: [c42262, fa8302, bcb431, 6af058, "293881", 67895d]}
  warning-and-termination-03: {type: MC_SINGLE, key: [a], options: [e72168, 5bd13f, 6284d8, e943d6]}
  warning-and-termination-20: {type: MC_MULTI, key: [a, b], options: [190b1b, 62988c, 2ef426, e772fe, 1bec8b]}
  warning-and-termination-18: {type: ORDER, key: [a, b, c, d, e, f], options: [c016ca, 46c303, a636b2, "723659", fe7531, 8855e0]}
  warning-and-termination-01: {type: NUMBERS, key: ["2", "4", "6"], options: [dd5e18, a7043a, ef17c8, bbbd19, c58d9f, 1cf977]}
  warning-and-termination-22: {type: MC_MULTI, key: [a, b], options: [27e285, 1ccb91, 9460a8, 2b2f23, 8555b2]}
  warning-and-termination-02: {type: MC_MULTI, key: [a, b], options: [c2400f, 83674f, c3f085, 14e84b, 99c84b, 2c0feb]}
  warning-and-termination-05: {type: MC_MULTI, key: [a, b], options: [d2669c, 1b85b3, e6f120, d770a0, 3c128d, 275e12]}
  warning-and-termination-06: {type: MC_SINGLE, key: [a], options: [2181b9, b2a555, d7f177, "289116"]}
  warning-and-termination-23: {type: MC_SINGLE, key: [a], options: [7d46c5, 10132b, 072ee6, 35611c]}
  warning-and-termination-08: {type: MC_MULTI, key: [a, b], options: [6334c0, ab487d, 63042f, 6013da, 7f61ef, 14ef8d]}
  warning-and-termination-24: {type: MC_SINGLE, key: [a], options: [0f7e40, "019432", cba738, aef593, 5b2fa1]}
  warning-and-termination-10: {type: MC_MULTI, key: [a, b, c], options: [d00cfe, 6b396d, "468234", "130105", b1da25, 06306e]}
  warning-and-termination-25: {type: NUMBERS, key: ["1", "4"], options: [80b255, fd61ac, "740316", 336dac, 6d2919]}
  warning-and-termination-26: {type: CLOZE, key: [Integrationsamt, Betriebsrat], options: [17eb3c, 482a37]}
  warning-and-termination-11: {type: MC_MULTI, key: [a, b], options: [a23175, f17107, acfc2b, 2e1e39, "985362", d87052]}
  assessment-44: {type: MC_SINGLE, key: [a], options: [23e879, 70895e, ce394e, 8b2445]}
  assessment-37: {type: MC_MULTI, key: [a, b], options: [ceb657, eb2a3e, c0cb0c, 5b47d7, e7ea43]}
  assessment-38: {type: MC_SINGLE, key: [a], options: [14169b, c6b3eb, af6fcd, 563d22]}
  assessment-02: {type: MC_SINGLE, key: [a], options: ["874901", 73d0e5, f23fa4, 8ac3a7]}
  assessment-03: {type: MC_MULTI, key: [a, b], options: [352da0, d06715, 45235b, e208a6, aac5be, b0051a]}
  assessment-04: {type: NUMBERS, key: ["2", "4", "5"], options: [713ba0, 0ae3cc, "986041", a9e6dd, 3087d1, aa52d3]}
  assessment-34: {type: MC_MULTI, key: [a, b], options: [1af02e, f18bb8, f82b3b, 5d2a92, 5d828c, 8dde5a]}
  assessment-35: {type: MC_SINGLE, key: [a], options: [e26378, 46d224, ec288b, babef5]}
  assessment-36: {type: MC_MULTI, key: [a, b], options: [49404a, e800ff, 5b68d4, ff6344, 45e22c, d96e65]}
  assessment-40: {type: CLOZE, key: [Validität, Objektivität, Reliabilität], options: [ec654f, d454be, 20475d]}
  assessment-41: {type: MC_SINGLE, key: [a], options: [cd5811, aff86e, eb6fb0, 0cc966, 5c9689]}
  assessment-39: {type: MC_MULTI, key: [a, b], options: [bb6cab, e465d5, dd557c, 197e57, f82151]}
  assessment-05: {type: MC_MULTI, key: [a, b], options: [3292ed, "098796", e1f430, e8b83a, "924592", 422ea3]}
  assessment-06: {type: MC_SINGLE, key: [a], options: [bacc86, aef725, 47755c, a9ed4d, 6c8fe6]}
  assessment-07: {type: MC_MULTI, key: [a, b, d], options: [2dd259, 1c2084, 38a685, 60518f, b93bff, 1a811d]}
  assessment-11: {type: CLOZE, key: [sachlich, sozial, individuell, sachlich], options: [9d9a67, acbcc8, e0b621, bbab34]}
  assessment-12: {type: MC_MULTI, key: [a, b], options: ["216372", 42063d, ff68d7, 18943c, 34c22d, b96962]}
  assessment-13: {type: CLOZE, key: ["80", befriedigend], options: [b4b15c, ffe97b]}
  assessment-14: {type: NUMBERS, key: ["1", "4", "6"], options: [1ee318, 0c7e72, efd2db, a0f401, 3af4ef, b0af26]}
  assessment-42: {type: MC_MULTI, key: [a, b], options: [b2135c, daa98d, d422b6, 41ff00, 364a76]}
  assessment-29: {type: ORDER, key: [a, b, c, d, e, f], options: [98cca2, 6306e4, c28be8, b2336b, 6797a7, "594370"]}
  assessment-43: {type: NUMBERS, key: ["1", "3", "5"], options: [a80b7e, ac85c7, 9cbf3a, e7edff, 667fd9, 3d16f3]}
  assessment-25: {type: MC_MULTI, key: [a, b, f], options: [70f7d4, f07fcf, "797978", 9ae809, 99f8d9, "110581"]}
  assessment-26: {type: MC_SINGLE, key: [a], options: [95f885, 4492f1, 48d6d9, 3fdccb, dae6e5]}
  assessment-16: {type: MC_MULTI, key: [a, b], options: [2b6ffd, 65e522, 8e8c56, c8bc94, 3bdc88, ecd43e]}
  assessment-45: {type: CLOZE, key: [Tendenz zur Mitte, Mildefehler, Strengefehler], options: [a4888a, b09c7a, 3a3127]}
  assessment-17: {type: MC_SINGLE, key: [a], options: [dbd186, abb5bb, 256bd2, 9b9bc6, 98d16c]}
  assessment-19: {type: CLOZE, key: [Halo-Effekt, Nikolaus-Effekt, Kontrastfehler, Klebeeffekt], options: [e28f7f, 5fc197, 288c08, 73ad86]}
  assessment-20: {type: MC_MULTI, key: [a, b], options: [936dce, 76c7e6, 390bd0, a992ea, baef62, 4041b2]}
  assessment-21: {type: NUMBERS, key: ["2", "5"], options: [ca8bcc, fe22c4, 1304f8, b5471c, a10117, 2ccd64]}
  assessment-22: {type: MC_MULTI, key: [a, b], options: [6e7755, dcc174, a2cbbf, b3984b, fed513, fbf44c]}
  assessment-23: {type: MC_SINGLE, key: [a], options: [5c261d, cd242e, c569a4, 8926a0, a5116b]}
  assessment-30: {type: MC_MULTI, key: [a, b], options: [53092e, be6b26, b70997, b33b5c, 28dad8, 3a49b3]}
  assessment-31: {type: MC_SINGLE, key: [a], options: [02983e, 4a6374, d60ae9, 7f5459]}
  assessment-46: {type: ORDER, key: [a, b, c, d, e], options: [b04c44, 408ca5, 2e7aec, 70cd52, a6ec53]}
  assessment-32: {type: MC_MULTI, key: [a, b], options: [1ca987, f7cbe0, 3be1b8, 049b31, 0b48be, "215221"]}
  intercultural-skills-01: {type: MC_MULTI, key: [a, b], options: [573c1d, eb59e8, 77f979, 81867f, c11d35, edc682]}
  intercultural-skills-19: {type: MC_MULTI, key: [a, b], options: [fac6ea, c37ad1, ce00ba, 9eb6b3, 925d91]}
  intercultural-skills-04: {type: MC_SINGLE, key: [a], options: [532c03, c1f3fb, 9ffd30, 2809a9, a73f25]}
  intercultural-skills-02: {type: MC_MULTI, key: [a, b], options: [3b30c7, 6cae88, 708ec5, c7bc52, e9af78, afad45]}
  intercultural-skills-21: {type: MC_MULTI, key: [a, b], options: [a53239, d5033f, 201d6c, 029a02, 5b8bc0]}
  intercultural-skills-20: {type: MC_SINGLE, key: [a], options: [4dc449, 3ac1c3, 3253f9, d62ee1, "259105"]}
  intercultural-skills-05: {type: MC_MULTI, key: [a, b], options: [e48049, ff3962, affc39, 6fa353, fd71b5, 812e7f]}
  intercultural-skills-06: {type: MC_SINGLE, key: [a], options: [9f1499, 4e75c2, fb47a4, "454584", 6cde9e]}
  intercultural-skills-22: {type: NUMBERS, key: ["1", "3"], options: [8a933f, 5170a2, c2ce05, 3038ea, 0f3926]}
  intercultural-skills-23: {type: MC_SINGLE, key: [a], options: [ba2372, 09c441, 0ff1c6, "259718", 5a7123]}
  intercultural-skills-24: {type: MC_SINGLE, key: [a], options: [6f49ae, 60d248, d64bfc, fa1dce, ba33c8]}
  intercultural-skills-25: {type: NUMBERS, key: ["2", "5"], options: [c911f2, c9ba57, de2218, 76bb34, 8fb99b]}
  intercultural-skills-17: {type: MC_MULTI, key: [a, b], options: [faabf6, 2b6971, a3da38, 6b48f0, 1ee991]}
  intercultural-skills-18: {type: CLOZE, key: [Diversity Management, Integration], options: [67626a, e4dcb2]}
  intercultural-skills-15: {type: CLOZE, key: [Diskriminierung, Vorurteil, Stereotyp], options: [0b1ceb, ce30b9, 23d5e1]}
  intercultural-skills-13: {type: MC_MULTI, key: [a, b], options: [2a555b, 85bf20, fd93e8, a971c4, 9cdc2b]}
  exam-preparation-03: {type: MC_MULTI, key: [a, b], options: [3b95aa, 9aba55, 90b43e, 3c3798, f8fbc7, c71e1f]}
  exam-preparation-17: {type: MC_MULTI, key: [a, b], options: [f0c719, a92ef0, 399e75, b81bac, b0d9ba]}
  exam-preparation-18: {type: MC_SINGLE, key: [a], options: [a7dfaf, 1a9549, 2e10f0, d2a29e]}
  exam-preparation-02: {type: MC_MULTI, key: [a, b], options: [379c51, 10c41e, 04f78b, 7c5ecc, 1d086e, 02645d]}
  exam-preparation-19: {type: ORDER, key: [a, b, c, d, e], options: [4d97e7, b2a784, 5adb8e, 72546f, e59e65]}
  exam-preparation-20: {type: MC_MULTI, key: [a, b], options: [2f1ffb, 12ccc1, 4f7132, 8c9fd0, 4e8f32]}
  exam-preparation-05: {type: MC_MULTI, key: [a, b], options: [6dd7f5, ad9717, 0fcbbb, a3f4c6, 3a67ee, 05ce88]}
  exam-preparation-21: {type: NUMBERS, key: ["1", "4"], options: [abc81c, 00673d, 06c912, e14533, 8ed28c]}
  exam-preparation-22: {type: MC_SINGLE, key: [a], options: [3fe7e1, 3418c3, 4d537e, d89faa]}
  exam-preparation-23: {type: MC_MULTI, key: [a, b], options: ["751573", c374e7, 74651a, df1a40, da62a5]}
  exam-preparation-11: {type: MC_SINGLE, key: [a], options: [ae7da2, 8e4093, 43bbf3, 36e81e]}
  exam-preparation-10: {type: MC_MULTI, key: [a, b], options: [365b3b, b1c1b4, 845a85, d76c5d, "588184", 96b3b5]}
  exam-preparation-24: {type: CLOZE, key: [immer, entfällt], options: [0844df, 97c89a]}
  exam-preparation-25: {type: CLOZE, key: [am Dienstag, bezahlte Freistellung], options: [944c27, 4c38c7]}
  exam-preparation-07: {type: MC_MULTI, key: [a, b], options: [a7170d, 366afa, 8a893c, c3276a, 6929fc, 25510b]}
  exam-preparation-15: {type: NUMBERS, key: ["2", "3"], options: [96f135, bd98d2, bc0cba, 50962d, 95bd7c]}
  exam-procedure-17: {type: MC_MULTI, key: [a, b, c], options: [5b8480, 34e763, 68c65a, 808f86, 87a3ba]}
  exam-procedure-23: {type: MC_SINGLE, key: [a], options: [c164fb, 7822c7, 3259f8, ae7dac]}
  exam-procedure-01: {type: MC_MULTI, key: [a, b], options: [bf5e87, 4d44cd, c6ef88, "590966", e64692]}
  exam-procedure-02: {type: MC_MULTI, key: [a, b], options: [d9e9f7, 37cdd5, 223f03, a52ff2, d5926b, d24c1b]}
  exam-procedure-18: {type: MC_MULTI, key: [a, b], options: [f91865, 349c75, 2d244f, 0d886b, 19f8ca]}
  exam-procedure-19: {type: CLOZE, key: [mit einfacher Mehrheit, der Vorsitz], options: [226f9e, e6981c]}
  exam-procedure-20: {type: CLOZE, key: [gut, ausreichend], options: [96816a, e9a9e8]}
  exam-procedure-09: {type: MC_SINGLE, key: [a], options: ["049779", 12abad, 5bf9dd, 02df92]}
  exam-procedure-10: {type: MC_MULTI, key: [a, b], options: [795a26, 4dc712, 3c1ec4, b3cff3, fbf0b4, 5e32f5]}
  exam-procedure-21: {type: MC_SINGLE, key: [a], options: [4c9109, b0ff20, 7672dc, 715b88]}
  exam-procedure-11: {type: MC_MULTI, key: [a, b], options: [0305cc, a93ce3, 59d05b, be71c4, d3d729, fc75ba]}
  exam-procedure-22: {type: MC_MULTI, key: [a, b], options: [ba49d7, e4aa90, 043bd2, cd68ab, 7829d9]}
  exam-procedure-12: {type: MC_SINGLE, key: [a], options: [76bc5c, c9b395, e59e33, 05f32d]}
  exam-procedure-24: {type: MC_MULTI, key: [a, b], options: [3acbd2, 88f0e1, d2e989, 34de1a, 11210c]}
  exam-procedure-15: {type: NUMBERS, key: ["2", "5", "6"], options: [153e23, "595238", 54b05d, eea14f, 3ae230, 0f4993]}
  exam-procedure-16: {type: ORDER, key: [a, b, c, d, e, f], options: [8a8bd4, f916ed, 1ae8d1, 01933f, aad1a1, d64799]}
  end-of-training-01: {type: MC_SINGLE, key: [b], options: [18729c, ae9584, e6a6fe, 76e97f, 14f411]}
  end-of-training-02: {type: MC_MULTI, key: [a, b], options: [34d410, a3a676, "565829", f945a5, 427b55, 4fea5c]}
  end-of-training-15: {type: MC_MULTI, key: [a, b], options: [f68de4, 72d803, bd5cb3, cb2632, f3c1d9]}
  end-of-training-03: {type: MC_MULTI, key: [a, b], options: [9c3876, "318934", 8975cf, bc5efc, d0811d, 89b824]}
  end-of-training-04: {type: MC_SINGLE, key: [d], options: [73fe81, a594c5, 743f5f, beaf45, b663a4]}
  end-of-training-05: {type: MC_MULTI, key: [a, b], options: [364ea1, bb4986, 327cca, "620064", 86cf23, f0845e]}
  end-of-training-06: {type: CLOZE, key: ["3", nicht, nicht], options: [2eb216, "282239", 7c1c0e]}
  end-of-training-12: {type: MC_SINGLE, key: [c], options: [ba4f45, 1b10db, f5cfa1, 8e8c50, 5d018b]}
  end-of-training-17: {type: MC_SINGLE, key: [a], options: [d133e0, c20307, c2e7c7, ef84e8]}
  end-of-training-16: {type: MC_MULTI, key: [a, b], options: [c9b260, 7fcbaf, 9a362a, b8fcdd, efb065]}
  end-of-training-18: {type: CLOZE, key: [zur nächsten Wiederholungsprüfung, ein Jahr], options: ["723532", 8a64ff]}
  end-of-training-10: {type: MC_MULTI, key: [a, b], options: [68af61, f876bd, 9238f2, cf618e, 3f594a, d2e91c]}
  end-of-training-07: {type: NUMBERS, key: ["2", "5", "6"], options: [a8356d, 2f6711, 3f1b1a, 33060e, 2ecbba, e22be6]}
  end-of-training-14: {type: ORDER, key: [a, b, c, d, e], options: [ab15e8, 6ef1b8, 5f83ac, 14d99f, 2708dc]}
  exam-registration-01: {type: MC_MULTI, key: [a, b, c], options: ["460495", 5d04fa, dd10ba, 2e6579, 8668d8, 11b44c]}
  exam-registration-02: {type: MC_SINGLE, key: [a], options: [78de1e, "211222", 9ea25e, 6526b7]}
  exam-registration-03: {type: MC_MULTI, key: [a, b], options: [44d105, 4b202c, 4c7b6a, ec264e, a85f9a, f09203]}
  exam-registration-09: {type: MC_MULTI, key: [a, b], options: [ec353b, 9b7b08, 658f4f, 6339ed, 7f2630, 661fa2]}
  exam-registration-19: {type: NUMBERS, key: ["2", "5"], options: [813b7d, 1d806f, 16501f, 8ab401, 2d998e]}
  exam-registration-20: {type: MC_SINGLE, key: [a], options: [acd76a, 7648fb, 79a9ee, f91e37]}
  exam-registration-06: {type: CLOZE, key: [die Ausbildungsordnung, für beide Teile, vor jedem Teil gesondert], options: [41cf67, 70ce87, 86ae35]}
  exam-registration-07: {type: MC_MULTI, key: [a, b], options: [75747c, 8498b7, fa4e7e, 346ee2, 291efa, 549e7a]}
  exam-registration-23: {type: MC_SINGLE, key: [a], options: [74f015, c20ce4, 9a5bb0, f69dc4]}
  exam-registration-24: {type: NUMBERS, key: ["1", "3"], options: [2bec2f, e814ec, 9dd035, cb8972, 79bb15]}
  exam-registration-17: {type: MC_SINGLE, key: [a], options: [10b584, bf2123, e68f2d, 614fda]}
  exam-registration-22: {type: MC_MULTI, key: [a, b], options: [929b63, aac9ca, 7034a3, 4fd684, 0ddcb0]}
  exam-registration-21: {type: MC_MULTI, key: [a, b], options: [cf2b1b, 12e9a5, 7fb507, dd04b8, bea11f]}
  exam-registration-12: {type: MC_MULTI, key: [a, b], options: [76b784, "834719", 4434cb, fcd5ec, cdfea8, f3ee2f]}
  exam-registration-26: {type: CLOZE, key: [zwei Monate, zuständigen Stelle], options: [514cb1, 8f76fd]}
  exam-registration-05: {type: MC_SINGLE, key: [a], options: [5d73d5, 9f1adc, 6f1dd9, a827f0]}
  exam-registration-25: {type: MC_MULTI, key: [a, b], options: [9d3c64, c7227d, 8cb6e3, 16ba8f, 60736c]}
  exam-registration-14: {type: MC_MULTI, key: [a, b], options: [6e4efc, 3efd5d, 3c785f, b3b7bf, "920319"]}
  training-reference-01: {type: NUMBERS, key: ["2", "4", "5"], options: [382ee5, 02d925, 940d64, "310522", 5151d5, 3c14ab, 85b841]}
  training-reference-02: {type: MC_SINGLE, key: [a], options: [c05bec, 13c730, 0235a8, 2bbea0, ad1925]}
  training-reference-21: {type: MC_MULTI, key: [a, b], options: [57db53, 1bb987, e9fca9, aa2f3e, 2a06d7]}
  training-reference-07: {type: MC_MULTI, key: [a, b], options: [2b7123, 7e0f2c, 53f941, "751602", f0b046, 803e7e]}
  training-reference-08: {type: MC_MULTI, key: [a, b], options: [1cfd37, d00203, bdb4eb, ad5f45, c46c9a, de91be]}
  training-reference-04: {type: MC_SINGLE, key: [a], options: [b116f8, e643b1, 2dcf45, 80ec1e]}
  training-reference-20: {type: MC_MULTI, key: [a, b], options: [c47be4, 4629e4, 31389d, bf5987, b3b086]}
  training-reference-09: {type: MC_SINGLE, key: [a], options: [9c838a, f033af, f24ce2, e21cfd]}
  training-reference-10: {type: MC_SINGLE, key: [a], options: [e4bb6e, 54a7dd, acf374, b0f64a]}
  training-reference-18: {type: CLOZE, key: [Prüfungszeugnis, Ausbildungszeugnis, Berufsschulzeugnis, Ausbildungszeugnis], options: [1dbf39, 683e4a, 1444e4, 32c1cf]}
  training-reference-05: {type: MC_MULTI, key: [a, b], options: [4def42, 25d79a, b844c9, 4dd767, 7c1dd7, 56c2f4]}
  training-reference-11: {type: MC_MULTI, key: [a, b], options: [b66841, be53a5, af2f5c, ee3f67, 66954b, a6f4d5]}
  training-reference-15: {type: CLOZE, key: [Probleme mit Führungskräften, keine Kritik, wenig Eigeninitiative], options: [3a2e99, 97b6c4, e3b56b]}
  training-reference-13: {type: ORDER, key: [a, b, c, d, e], options: [979ef4, 50235f, edd6c3, a6d620, 1833d1]}
  training-reference-19: {type: MC_MULTI, key: [a, b], options: [2bd66e, "218723", d06c70, a1542b, dcb700]}
  training-reference-16: {type: MC_MULTI, key: [a, b], options: [c2ba56, 147d86, ffa1ea, b3c2ab, 3592d2, e19f3f]}
  training-reference-14: {type: MC_MULTI, key: [a, b], options: [84e930, 99f5a6, 849b6e, eaabaa, 68e927, ff962a]}
  training-reference-17: {type: NUMBERS, key: ["1", "3"], options: ["664482", 2efe72, 7af9cb, 6b35e4, b1ac01, 562a87]}
  further-training-01: {type: ORDER, key: [a, b, c, d, e], options: [ecb04f, 222a77, c78403, a63a2e, e81243]}
  further-training-21: {type: CLOZE, key: [Umschulung, Anpassungsfortbildung, Aufstiegsfortbildung], options: [91513f, 8fa5f5, bd6da5]}
  further-training-19: {type: MC_MULTI, key: [a, b], options: [152e5e, cab523, bfa4a9, 27c360, "916340"]}
  further-training-20: {type: MC_MULTI, key: [a, b, c], options: [c78403, c98de7, "390812", 0e3421, 538e5d]}
  further-training-24: {type: NUMBERS, key: ["2", "3", "5"], options: [e2a230, 5eabfb, bace88, 26b272, 10153e, 92b9cd]}
  further-training-10: {type: MC_MULTI, key: [a, b], options: [24874a, 5eed5e, b18f1d, 55fc35, f7fa39]}
  further-training-26: {type: MC_MULTI, key: [a, b], options: [30d3e7, dbe95a, 76b688, 3908c4, ab3c85]}
  further-training-16: {type: CLOZE, key: [near the job, on the job, off the job], options: [5a7257, "224610", f251d6]}
  further-training-12: {type: MC_SINGLE, key: [a], options: [3b1397, ab3dc6, 83d368, 4d537e]}
  further-training-23: {type: MC_MULTI, key: [a, b], options: [31570c, 6031d3, db443e, 5affe7, 26890e]}
  further-training-22: {type: MC_MULTI, key: [a, b], options: [5e5a75, b7bcfc, 82b014, 96bf70, f401b9]}
  further-training-14: {type: MC_SINGLE, key: [a], options: [42014b, 41a2a1, "463360", 14475e]}
  further-training-06: {type: MC_SINGLE, key: [a], options: [4f5b2f, 3257e8, 2250e0, d3a7a3]}
  further-training-25: {type: MC_MULTI, key: [a, b], options: [97277b, c99b7a, 3ea160, ef0510, 56fa09]}
  further-training-08: {type: MC_SINGLE, key: [a], options: [2b50a0, a12a05, 24cd10, e8d6fd, 578ce2]}
  further-training-09: {type: MC_MULTI, key: [a, b], options: ["263743", bbb457, d2d0df, "911620", 9cb78d, c62f5d]}
  further-training-15: {type: MC_SINGLE, key: [a], options: [57a11e, "233400", "900970", 40fe3e]}
  further-training-18: {type: NUMBERS, key: ["3", "4"], options: [1a6a85, 39ad1e, "465908", dad9ca, "734096", 1af2bf]}
  cross-field-cases-51: {type: ORDER, key: [a, b, c, d, e, f], options: [aca871, 8181cf, 3f15f6, 0c7140, 9a2041, 6d2ebd]}
  cross-field-cases-53: {type: MC_SINGLE, key: [a], options: [e4d7d0, 77b2bb, e64609, a7de7e]}
  cross-field-cases-52: {type: MC_MULTI, key: [a, b], options: [3a2488, bf0015, 16f5b1, da2c26, 9bf000]}
  cross-field-cases-03: {type: MC_MULTI, key: [a, b], options: [0c7141, 33ffe4, c36330, 62646a, 1d5b2b, 7afc2f]}
  cross-field-cases-54: {type: CLOZE, key: [nur für Jannik, für beide, nur für Jannik], options: [ccf4bc, 29c9c3, 34bf45]}
  cross-field-cases-07: {type: MC_SINGLE, key: [a], options: [617b1e, 8c2e99, 089ff5, e99046, 84f0db]}
  cross-field-cases-08: {type: CLOZE, key: ["27", "26", "28"], options: [95be98, 1518d5, c01773]}
  cross-field-cases-55: {type: NUMBERS, key: ["1", "4"], options: [edc361, 8bab25, da8079, f3df7c, 65d02f]}
  cross-field-cases-58: {type: NUMBERS, key: ["2", "3"], options: [231ee3, ad686a, cacfad, de4edb, 6a0cb5]}
  cross-field-cases-09: {type: MC_MULTI, key: [a, b], options: [dc182e, "208486", 01e6cd, ebc519, "275341", 2c1741]}
  cross-field-cases-56: {type: MC_MULTI, key: [a, b], options: [b987dd, 22385b, 06c8d9, 6ab6f1, 7e02b3]}
  cross-field-cases-57: {type: MC_SINGLE, key: [a], options: [2847d7, 4a6a95, 9cd3d0, a883f8]}
  cross-field-cases-60: {type: MC_MULTI, key: [a, b], options: [7e1d47, 350b7e, 0d68f2, f58451, ebccdb]}
  cross-field-cases-59: {type: MC_SINGLE, key: [a], options: [f91e37, 34de1a, ddd6a9, 0a1d03]}
  cross-field-cases-14: {type: MC_MULTI, key: [a, b], options: [adb7e1, f08428, a371bf, f68d27, cf1a36, "874748"]}
  cross-field-cases-61: {type: NUMBERS, key: ["2", "5"], options: [98eb2f, 8e5f36, 88f8e0, 50e476, dfdb41]}
  cross-field-cases-66: {type: MC_MULTI, key: [a, b], options: [5392dd, 77b8de, 7c8fcc, 3afa6d, f63fdc]}
  cross-field-cases-67: {type: MC_SINGLE, key: [a], options: [7a1046, 4f2150, 289fbf, de7edc]}
  cross-field-cases-22: {type: MC_SINGLE, key: [a], options: [f4bb82, f28e83, eb0754, 8318f9, 6f065c]}
  cross-field-cases-62: {type: MC_SINGLE, key: [a], options: [8776da, eb5fd8, c1d1e9, e6ac82]}
  cross-field-cases-16: {type: MC_MULTI, key: [a, b], options: [0b58c8, e19012, dfe2cc, fb33ec, b4f3c5, 769ed0]}
  cross-field-cases-17: {type: MC_SINGLE, key: [a], options: [4b4353, cb0cd2, f98abb, e1b4c1, e9ee22]}
  cross-field-cases-63: {type: MC_MULTI, key: [a, b], options: [f36048, 42552d, 036af8, 8cdde6, 9954da]}
  cross-field-cases-39: {type: MC_MULTI, key: [a, b], options: [0983b3, bc4529, 1a86a5, fe1d7c, 217b8c, fc71fa]}
  cross-field-cases-40: {type: MC_SINGLE, key: [a], options: [aafd0b, 83b433, 595d99, d1e2fe]}
  cross-field-cases-41: {type: CLOZE, key: [Abstimmen, Lernsituation, die Auszubildenden, Kontrollieren], options: [d55f65, cf2e67, 8ee47f, 7d807d]}
  cross-field-cases-74: {type: MC_MULTI, key: [a, b], options: [1744b8, 253f13, 5cc103, b88106, 1fca3e]}
  cross-field-cases-75: {type: MC_MULTI, key: [a, b], options: [45d0ac, 09a906, 1c9f9a, da1efb, a6b3b6]}
  cross-field-cases-76: {type: MC_SINGLE, key: [a], options: [fa8e72, 4c2644, dfcc91, 322c17]}
  cross-field-cases-46: {type: MC_MULTI, key: [a, b], options: [cbea25, e3ace0, 6b11ee, 9498c8, 580bc5, 124d37]}
  cross-field-cases-72: {type: MC_MULTI, key: [a, b], options: ["263544", 16919f, a95460, a882a4, 67fd11]}
  cross-field-cases-37: {type: MC_MULTI, key: [a, b], options: [1b3648, 42f2ee, 6652d1, 50c234, 4aa5e2, bf270e]}
  cross-field-cases-38: {type: MC_MULTI, key: [a, b], options: [c23002, 67735b, 57d491, 92ac38, 6f8e87, 41454a]}
  cross-field-cases-73: {type: NUMBERS, key: ["1", "4", "5"], options: [92e2fc, da9222, 2cece5, 8ce240, 5dc0b1, 72615e]}
  cross-field-cases-71: {type: MC_SINGLE, key: [a], options: [39e250, 8d5215, 2144e0, "247583"]}
  cross-field-cases-34: {type: MC_SINGLE, key: [a], options: [2e7da5, f423c0, 6ca948, 9a2d99]}
  cross-field-cases-33: {type: MC_MULTI, key: [a, b], options: ["756984", aab915, f2f83f, a965d6, 5e7c66, 4e2648]}
  cross-field-cases-70: {type: MC_MULTI, key: [a, b], options: [3f5fa5, af3884, c35459, b9bef1, ace9e7]}
  cross-field-cases-77: {type: NUMBERS, key: ["2", "3"], options: [ad5299, d39c63, 5483ff, 56323e, b304da]}
  cross-field-cases-48: {type: MC_MULTI, key: [a, b, c], options: [79eb8d, 132c74, fc3af2, e8869c, 1ed0db, d064c0]}
  cross-field-cases-78: {type: NUMBERS, key: ["2", "5"], options: [99c1b3, 93e9e9, b63f6b, d70b13, cb8b81]}
  cross-field-cases-79: {type: MC_SINGLE, key: [a], options: [504b54, 5cf77a, d52a1e, 786bd0]}
  cross-field-cases-64: {type: CLOZE, key: [Ausbildende, der Kammer], options: [8f7fd2, 991a1d]}
  cross-field-cases-19: {type: MC_MULTI, key: [a, b], options: [ca6edb, 19bf3f, 6a06e4, 4021c8, 493e66, 28888a]}
  cross-field-cases-20: {type: MC_MULTI, key: [a, b], options: [cfa1e7, a82084, a09023, 1d2609, 1dfc08, e7df82]}
  cross-field-cases-65: {type: MC_MULTI, key: [a, b], options: [5c8fa2, c1182e, 51f8a7, d9119a, 24bfcf]}
  cross-field-cases-69: {type: CLOZE, key: [Betriebsverfassungsgesetz, Arbeitszeitgesetz, Berufsbildungsgesetz], options: [905a7e, c4716f, c500c1]}
  cross-field-cases-68: {type: MC_MULTI, key: [a, b], options: [fddbca, fe3c29, f50f55, 85cc9d, e32b1b]}
  cross-field-cases-30: {type: CLOZE, key: [Anpassungsfortbildung, Ersatzbedarf, Bachelor Professional, "6"], options: [70e2da, 9da6bd, 2a5aa4, d1eadd]}
  cross-field-cases-44: {type: MC_MULTI, key: [a, b], options: [576e19, 5c54a5, ecac05, fb38d6, b39993, 3bb307]}
