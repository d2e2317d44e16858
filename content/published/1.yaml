# Written by `npm run content:publish`. Never edit this file.

version: 1
checksums:
  free: c58ebc4df7ea7fced791c5463004d929423cbce5129d842cdab4ea5f71a50fb8
  full: 6be6b8cef11cea8702916a75d9a8915232125cca22fe60d3a75f3c4ae2adb344
freeQuestionIds:
  - training-demand-01
  - legal-framework-01
  - youth-protection-01
  - youth-protection-05
  - vocational-system-01
  - suitability-01
  - training-plan-01
  - works-council-01
  - youth-representation-01
  - school-cooperation-01
  - applicant-selection-01
  - training-contract-07
  - pay-and-leave-01
  - motivation-and-feedback-01
  - leadership-01
  - probation-01
  - learning-objectives-01
  - learning-objectives-04
  - trainer-led-methods-01
  - learner-led-methods-01
  - learning-difficulties-01
  - communication-and-conflict-01
  - warning-and-termination-01
  - assessment-19
  - end-of-training-01
  - exam-registration-01
  - training-reference-01
  - further-training-01
  - cross-field-cases-04
  - cross-field-cases-48
questions:
  training-benefits-01: {type: CLOZE, key: [Personalkosten der Auszubildenden, Sonstige Kosten, Anlage- und Sachkosten, Sonstige Kosten], options: [5eaef7, 512afb, 091d42, 6e3a0b]}
  training-benefits-02: {type: MC_SINGLE, key: [a], options: [d38f7c, f0087b, e3b9b0, b20ce1, f91b98]}
  training-benefits-03: {type: MC_MULTI, key: [a, b], options: [79f688, ff235e, 59954c, ca101c, 8af7a3]}
  training-benefits-04: {type: MC_MULTI, key: [a, b], options: [f8fd64, 5342b5, 5f31d2, ed3c34, b45da9, "241674"]}
  training-benefits-05: {type: MC_SINGLE, key: [a], options: [04b542, 823e29, be149b, 23a29f]}
  training-benefits-06: {type: MC_MULTI, key: [a, b], options: [e8b5a9, 9a9478, "241549", a29e70, 9d1792, ae625e]}
  training-benefits-07: {type: MC_MULTI, key: [a, b], options: [0e4c68, 935cbc, b403fd, 9fbde1, a89e6a, a332d7]}
  training-benefits-08: {type: MC_MULTI, key: [a, b], options: [e07fa5, 6ca66f, 63d847, 0bbb8e, f782f4]}
  training-benefits-09: {type: MC_MULTI, key: [a, b], options: [4271f5, 7b2849, c020c4, eea205, 4cd45f]}
  training-benefits-10: {type: MC_MULTI, key: [a, b], options: [8774e5, 4e8810, cb26c9, 91fc3e, 8da224, b68b7d]}
  training-benefits-11: {type: NUMBERS, key: ["2", "3", "5"], options: [909c42, 3117c4, fc7d6d, 623bed, b6f659, 1a108d]}
  training-benefits-12: {type: NUMBERS, key: ["1", "4", "5"], options: [779eaa, b23fa8, "107932", 7a9b31, ea0c29, 89311d]}
  training-benefits-13: {type: MC_SINGLE, key: [a], options: [fdd25a, 801e62, fd4707, faaf88, d725ce]}
  training-benefits-14: {type: MC_SINGLE, key: [a], options: [0f05cb, "793468", cd8137, a61410, ebc16a]}
  training-benefits-15: {type: CLOZE, key: [32.000 €, "5"], options: [f715f0, 66db2a]}
  training-benefits-16: {type: MC_MULTI, key: [a, b], options: [e411e7, c03617, 8f76ca, 30f8ba, 78c86b, 4d5c56]}
  training-demand-01: {type: MC_SINGLE, key: [a], options: [64bd3b, cc2ea0, f0dacb, 540ede]}
  training-demand-02: {type: MC_MULTI, key: [a, b], options: [ab2140, 82cdc8, b84541, 7b23bb, 42bf51]}
  training-demand-03: {type: MC_MULTI, key: [a, b], options: [d04b27, a0a274, 96f067, f05b27, c31c00, e49f13]}
  training-demand-04: {type: MC_SINGLE, key: [a], options: [9b787f, 5e4b44, 63c713, c3e3ae]}
  training-demand-05: {type: MC_MULTI, key: [a, b], options: [0ada31, c2a41b, f3cd74, 3daa81, 06ce4c, f44a50]}
  training-demand-06: {type: MC_SINGLE, key: [a], options: [e5eba1, 1a7bcf, 5a89ff, ac5192, ab7f64]}
  training-demand-07: {type: CLOZE, key: ["10,0 %", 50 %], options: [651dcd, da6462]}
  training-demand-08: {type: NUMBERS, key: ["2", "5"], options: [5b6a58, a5285f, 81bffc, a6a085, df8411, f1e579]}
  training-demand-09: {type: MC_MULTI, key: [a, b], options: [ad45aa, 33a166, 0e0cc5, 054c3e, 6f5894]}
  training-demand-10: {type: MC_MULTI, key: [a, b], options: [da43e4, abde8a, 86d4e2, b27a36, 87f3c8, c387ef]}
  training-demand-11: {type: NUMBERS, key: ["1", "3", "4"], options: [77371c, f486a3, 80be56, 7eb553, 03a159, 7ace79]}
  training-demand-12: {type: MC_SINGLE, key: [a], options: [13b91f, 2e9f96, 2b8af4, dff6de]}
  training-demand-13: {type: CLOZE, key: ["110", Versorgungsproblem, Passungsproblem], options: [2f04a7, 2e9424, 70f9ea]}
  training-demand-14: {type: ORDER, key: [a, b, c, d, e, f], options: [e6ffe9, fc8621, 6d2aa0, "480379", 2df0e8, c2766c]}
  legal-framework-01: {type: ORDER, key: [a, b, c, d, e, f], options: [0daaca, aa965f, 64baad, fa97ca, d956a6, 09e59e]}
  legal-framework-02: {type: MC_SINGLE, key: [a], options: [e91e6c, 07c450, 96fe75, e79ecd, a429db]}
  legal-framework-03: {type: MC_MULTI, key: [a, b], options: [304e22, 449a6d, "541253", d9ffe6, a3a57a]}
  legal-framework-04: {type: MC_MULTI, key: [a, b], options: [05e610, 24c0a6, 39f694, 15672b, 25376b]}
  legal-framework-05: {type: MC_MULTI, key: [a, b, c], options: [48d2ef, dafb03, 878dfd, 91ab01, 86b14b, 56f385]}
  legal-framework-06: {type: CLOZE, key: [Berufsbildungsgesetz, Berufsbildungsgesetz, Arbeitszeitgesetz, Berufsbildungsgesetz], options: [7a5f76, d99826, 342b50, 1b6fa8]}
  legal-framework-07: {type: MC_MULTI, key: [a, b], options: [71299b, 7bcbd0, a2d7cb, 5122bc, 5fd446, e75d36]}
  legal-framework-08: {type: CLOZE, key: [keine Pause, 30 Minuten, 45 Minuten], options: [6733bb, 34a88f, fc9140]}
  legal-framework-09: {type: MC_SINGLE, key: [a], options: [9efae6, "968438", f69bea, 642b0a, a5897e]}
  legal-framework-10: {type: MC_MULTI, key: [a, b], options: [9b7321, 32dacc, beedb2, 1734a9, 4694aa, "585087"]}
  legal-framework-11: {type: MC_MULTI, key: [a, b], options: [2f8fcd, d1651a, 26559c, e3a053, 88d1b2, bad5b7]}
  legal-framework-12: {type: ORDER, key: [a, b, c, d], options: [21f064, 5200bf, 31f257, 1dfa83]}
  legal-framework-13: {type: NUMBERS, key: ["3", "5"], options: [7895a5, 9eec84, d8dd60, 55908f, de73e9, f43832]}
  legal-framework-14: {type: MC_SINGLE, key: [a], options: [f52edb, 75afb9, d5c450, e921ca, ffacda]}
  legal-framework-15: {type: MC_MULTI, key: [a, b], options: [9e99b7, d1021f, cbc5b9, bf56e3, be20d7, 8df3a1]}
  legal-framework-16: {type: MC_MULTI, key: [a, b], options: ["211425", 7b60fb, af4f1f, 05e36d, 782e1c]}
  legal-framework-17: {type: MC_SINGLE, key: [a], options: [ae1d30, 9d7462, be33c0, 53f4ff]}
  legal-framework-18: {type: CLOZE, key: ["6", "10", nur vor der Geburt], options: [ab383d, 934ee0, e87e2b]}
  legal-framework-19: {type: NUMBERS, key: ["1", "2", "4"], options: [e60235, 03322a, f2d755, b1afd1, 366bdc, 44ba1c]}
  legal-framework-20: {type: MC_MULTI, key: [a, b, c], options: [ef5fc9, c96bd5, 9558c8, f0acb1, 83d1e0, 7aab21]}
  legal-framework-21: {type: MC_SINGLE, key: [a], options: [8ef689, be6e50, 65a0d9, b8a0af]}
  legal-framework-22: {type: MC_MULTI, key: [a, b], options: [1943ba, f2ba48, 3d3e20, "129046", fb43e7]}
  youth-protection-01: {type: MC_MULTI, key: [a, b], options: [fd979e, dab244, 3ed662, ead01b, e0ce92]}
  youth-protection-02: {type: MC_SINGLE, key: [a], options: ["729783", 413cfe, eed8d0, 516ce1]}
  youth-protection-03: {type: MC_MULTI, key: [a, b], options: [3456f9, f202fe, 2026dc, 0abb4b, b96665, bbbda9]}
  youth-protection-04: {type: NUMBERS, key: ["3", "4", "5"], options: [5a9c3e, 5aafb9, dd3dd3, 51d526, 2bc055, efd405, 7e5e18]}
  youth-protection-05: {type: CLOZE, key: ["4", "6", "5", niemanden von ihnen], options: [6b638e, 082d6e, a544b4, f4ad1c]}
  youth-protection-06: {type: MC_MULTI, key: [a, b], options: [d73487, 5c95b6, 9d381c, ca2221, cea011, da7045]}
  youth-protection-07: {type: MC_SINGLE, key: [a], options: [a98fb8, a80178, e19ac0, 9f09d8, b3e330]}
  youth-protection-08: {type: MC_MULTI, key: [a, b], options: [12199a, 35e2cf, 81db9c, 8dbad4, a77edc, 60378a]}
  youth-protection-09: {type: MC_SINGLE, key: [a], options: [15f4bc, "050190", 35c20f, fa300c, c9a078]}
  youth-protection-10: {type: MC_MULTI, key: [a, b], options: [b21e29, 1cdeab, 7a1879, 83582e, 616ee0, ed2d84]}
  youth-protection-11: {type: MC_MULTI, key: [a, b], options: [f6ae67, 3921e4, cb3ee8, 314c2c, 8b91f4, 0ca77a]}
  youth-protection-12: {type: MC_SINGLE, key: [a], options: [f42eed, 90282d, 17d5f4, c4d755, b34b72]}
  youth-protection-13: {type: MC_MULTI, key: [a, b], options: [ed7022, 6c8ae1, 5e0807, c01a3f, 9a50fc]}
  youth-protection-14: {type: MC_SINGLE, key: [a], options: [09b748, 0007b8, 543d50, 7c8f7a]}
  youth-protection-15: {type: MC_MULTI, key: [a, b], options: ["631402", d37e63, 0cbf97, c12378, f1831f, a56c21]}
  youth-protection-16: {type: MC_MULTI, key: [a, b], options: [11c678, 4f305e, 7bfa7e, 559c72, d0d552, 3e2816]}
  youth-protection-17: {type: CLOZE, key: ["9", "41", "21"], options: [b72854, 7ae4a0, b56792]}
  youth-protection-18: {type: MC_SINGLE, key: [a], options: [a8b97c, 6f6520, 8c34e3, 5f246f, 137e8e]}
  youth-protection-19: {type: MC_MULTI, key: [a, b], options: [0c029f, ffd51b, 96c8d8, c8f0b3, 9fca35]}
  youth-protection-20: {type: MC_MULTI, key: [a, b], options: [bbe1ea, aae0a6, c9587a, 2986a5, b06726, b4705a]}
  youth-protection-21: {type: MC_SINGLE, key: [a], options: [976d22, "131379", 4258fd, 5aefb9, "309757"]}
  youth-protection-22: {type: MC_MULTI, key: [a, b], options: [0ad764, 88ad09, 19717f, a6dbe4, "354363", 34d4ce]}
  youth-protection-23: {type: MC_MULTI, key: [a, b], options: [8cb52c, 78f216, 5dc536, 09e7ca, a3402b, ec4851]}
  youth-protection-24: {type: CLOZE, key: ["Pflicht, das Intranet genügt", hier keine Pflicht, "Pflicht, das Intranet genügt"], options: [3fe539, 289ee4, 5606b8]}
  youth-protection-25: {type: NUMBERS, key: ["1", "4", "6"], options: [370bb0, 06be90, 3608b5, 84c693, 4d3fd4, "443887"]}
  youth-protection-26: {type: MC_MULTI, key: [a, b], options: [b5c874, ee8ca8, 01622f, 022c53, "883422", 8afada]}
  youth-protection-27: {type: MC_MULTI, key: [a, b], options: [7a86ee, e40508, f8afa7, b7a8eb, 2b9fe6, "168053"]}
  youth-protection-28: {type: NUMBERS, key: ["2", "5"], options: [82c62d, 74ba44, 206c4a, 0d9f2a, 7f048e, 0bdf9b]}
  youth-protection-29: {type: ORDER, key: [a, b, c, d, e], options: [e91115, "476298", "452041", 63d4d5, 65017e]}
  youth-protection-30: {type: ORDER, key: [a, b, c, d, e, f], options: [7c277f, "698928", c68b4f, 2b29f5, 278e5b, 7ad000]}
  vocational-system-01: {type: NUMBERS, key: ["2", "4", "6"], options: [6990df, a3a79a, 7e9191, fac05e, 4232b8, 3592a2]}
  vocational-system-02: {type: MC_MULTI, key: [a, b, c], options: [c89164, fcfa31, 1abbd0, 21dcfa, 2b5aa3, 3f9d89]}
  vocational-system-03: {type: MC_MULTI, key: [a, b], options: [764d78, 3253f3, 582f5b, 2762b0, 8bb4b4, 11cebf]}
  vocational-system-04: {type: MC_SINGLE, key: [a], options: ["685389", 90b1c8, 4a4d5c, 902bf4]}
  vocational-system-05: {type: MC_MULTI, key: [a, b], options: [d04b75, 8b8732, f0ed63, c6ffbf, adcbe7, 29c2ab]}
  vocational-system-06: {type: MC_MULTI, key: [a, b], options: [508c93, 033d51, 6981f8, 26a4de, d05bec, 93632f]}
  vocational-system-07: {type: MC_MULTI, key: [a, b], options: [fb3c89, ed072d, 93fc47, 19ba2f, 26725d]}
  vocational-system-08: {type: MC_MULTI, key: [a, b, d], options: [4434d6, 0e7c7c, 70ee78, 3a78ac, 5d27cb, c4b0ff]}
  vocational-system-09: {type: MC_SINGLE, key: [a], options: [24b445, e4e8a5, 89130f, d647d2]}
  vocational-system-10: {type: MC_MULTI, key: [a, b], options: [41f499, ef64f2, 568eef, 7acb1f, f81b38, 011ceb]}
  vocational-system-11: {type: MC_MULTI, key: [a, b], options: [f06aee, cdd2cf, "529741", ac94c9, 620fe3, 82ecd6]}
  vocational-system-12: {type: MC_MULTI, key: [a, b], options: [1ee756, f92242, 1915df, b953d2, ab4142, e4d4d0]}
  vocational-system-13: {type: MC_MULTI, key: [a, b, e], options: [bb435f, 60ba4e, 7c5b5f, 89ffcb, 9bcc71, 1a9c0c]}
  vocational-system-14: {type: MC_SINGLE, key: [a], options: [48c4c5, 5617b5, 2088a2, 7e0d7a]}
  vocational-system-15: {type: MC_MULTI, key: [a, b], options: [33f14b, 6bbc59, 6fc028, ddba5f, 990ff5]}
  vocational-system-16: {type: MC_MULTI, key: [a, b], options: [54f60e, aba43f, cb7b07, 04c8d0, 97984f, 8178cf]}
  vocational-system-17: {type: MC_MULTI, key: [a, b], options: [ec0c45, b07f49, 23e492, 344b3b, a71c10, b0025d]}
  vocational-system-18: {type: MC_MULTI, key: [a, b, f], options: [11e052, f0d5ff, 03e20e, 2cc2a9, 34186b, 3d6c81]}
  vocational-system-19: {type: CLOZE, key: ["6", Lehrkräfte berufsbildender Schulen, eine beratende Stimme], options: [7ffbae, "896437", a3880d]}
  vocational-system-20: {type: MC_SINGLE, key: [a], options: [2f1fe4, 4f4b1f, c1cddc, 0b6148]}
  vocational-system-21: {type: MC_MULTI, key: [a, b, f], options: ["128827", 01bfa1, 0a446f, 2a8c6c, 790ac9, e8a34c]}
  vocational-system-22: {type: CLOZE, key: [Berufsausbildungsvorbereitung, Fortbildung, keiner dieser Bereiche, Umschulung], options: [fbc6c1, a90804, b308a7, 4705e3]}
  vocational-system-23: {type: MC_MULTI, key: [a, b], options: [60ed4d, 24480f, bd0e33, 48d067, 735fdc, fadb77]}
  vocational-system-24: {type: ORDER, key: [a, b, c, d, e], options: [10af71, 68f879, 3f446f, 6a3acf, fb8210]}
  vocational-system-25: {type: CLOZE, key: [Fachschule, Berufsfachschule, Fachoberschule], options: [29ba9d, 8b9d4c, 9df462]}
  vocational-system-26: {type: MC_SINGLE, key: [a], options: [f53cf1, 82da9f, 91cfed, f9d201]}
  vocational-system-27: {type: MC_SINGLE, key: [a], options: [f42d4b, ec574f, f45391, efc257]}
  vocational-system-28: {type: NUMBERS, key: ["1", "3", "5"], options: [d6edc3, 2e7a51, 16637f, 28a4c6, eff1dc, 5712b4]}
  vocational-system-29: {type: NUMBERS, key: ["2", "3", "6"], options: [60ac3c, 884c50, "996381", d8b07f, cd2562, 88bcc3]}
  vocational-system-30: {type: MC_SINGLE, key: [a], options: [994ddf, bd51f3, 5f32a3, 5e70c1]}
  occupation-selection-01: {type: MC_MULTI, key: [a, b], options: [a1de5b, 388db9, 52807b, 2c0b6c, 89c65d, 62b4c4]}
  occupation-selection-02: {type: MC_MULTI, key: [a, b], options: [f7c581, 9bdfb0, e93b31, d3b9f8, e54fbd]}
  occupation-selection-03: {type: MC_MULTI, key: [a, b], options: [9b0280, "827884", a0e06e, cfe5e1, f5d1f9, c188c2]}
  occupation-selection-04: {type: MC_MULTI, key: [a, b], options: [ba5086, b9363c, db6f0e, 6cf50b, 7ff79e, c8254d]}
  occupation-selection-05: {type: MC_SINGLE, key: [a], options: [4d83da, 408e61, 505e7a, 34dc59, cf896a]}
  occupation-selection-06: {type: MC_MULTI, key: [a, b, f], options: [3d7a23, 21699f, f4a20c, dedbaf, 6d794e, 3cdc87]}
  occupation-selection-07: {type: MC_SINGLE, key: [a], options: [642f8c, d3a491, 31a311, 3eef71]}
  occupation-selection-08: {type: MC_MULTI, key: [a, b], options: [f31227, 57b7cf, 70d9dc, 20c6e2, b4559c, 0ed3f2]}
  occupation-selection-09: {type: MC_MULTI, key: [a, b], options: [b7bbf2, 713d77, 51eb29, "053838", 21fc7a, 68497f]}
  occupation-selection-10: {type: MC_MULTI, key: [a, b], options: [42a0ef, 47f960, a33a56, 8e0059, 9b83f6, fa5f47]}
  occupation-selection-11: {type: MC_SINGLE, key: [a], options: [e4ff13, 4f1325, d3964e, a93d57]}
  occupation-selection-12: {type: MC_MULTI, key: [a, b], options: [5b041f, 6dea67, a03260, f04036, dff66c, 9bb0cb]}
  occupation-selection-13: {type: MC_SINGLE, key: [a], options: [3273e1, f91e6c, f63e0c, e37c63]}
  occupation-selection-14: {type: NUMBERS, key: ["3", "4"], options: [6a7831, 70b87b, 7b4d76, fa9ecc, eb92a9, 4f3fb7]}
  occupation-selection-15: {type: NUMBERS, key: ["1", "4", "5"], options: [8ddc6d, d3e5c0, 2e8343, 9a7eac, b5169f, 1bb2fb]}
  occupation-selection-16: {type: CLOZE, key: [Bundesagentur für Arbeit, Bundesinstitut für Berufsbildung, Kultusministerkonferenz], options: [00ef74, 6b8d17, d8f3ce]}
  occupation-selection-17: {type: CLOZE, key: [Monoberuf, Beruf mit Fachrichtungen, Beruf mit Wahlqualifikationen], options: [ef3793, dce190, fbc6c1]}
  occupation-selection-18: {type: MC_MULTI, key: [a, b, c], options: [76b146, b7ca31, 5a93d7, f389c1, 0a4837, 620de7]}
  suitability-01: {type: MC_MULTI, key: [a, b], options: [13f4d2, efc00d, 328ca5, adc5e8, fbe28c]}
  suitability-02: {type: MC_SINGLE, key: [a], options: [0f8275, 137f49, 2b971c, d2afcd]}
  suitability-03: {type: MC_MULTI, key: [a, b], options: [bf3d6e, e66244, 374b3b, 9d4cd1, d7c5ce, 55cf34]}
  suitability-04: {type: MC_SINGLE, key: [a], options: [2b4e96, 487ade, 5d1945, 8e4619, 549fcf]}
  suitability-05: {type: NUMBERS, key: ["1", "4", "6"], options: [44173e, 9149ed, 2a4ecd, e0ef11, e253a8, b65bed]}
  suitability-06: {type: MC_MULTI, key: [a, b], options: ["505786", a26606, "797564", 64ea95, 5ad7c3, "033070"]}
  suitability-07: {type: MC_SINGLE, key: [a], options: [d95270, 0a1a1e, 91df57, efa28c, 05395e]}
  suitability-08: {type: MC_MULTI, key: [a, b, c], options: [a683f2, 9e17b2, cb853b, 0f38c9, 471cd1, 2727a2]}
  suitability-09: {type: MC_MULTI, key: [a, b], options: ["560758", 89e43e, 03fea9, 1e2f43, f7c6d9, 322dfe]}
  suitability-10: {type: MC_MULTI, key: [a, b], options: [f51cf6, 41a2c2, 218cf1, 721e1e, f2551f]}
  suitability-11: {type: MC_SINGLE, key: [a], options: [51829c, f18fbb, 1d110c, 549b6c]}
  suitability-12: {type: MC_SINGLE, key: [a], options: [cc7daa, 9c7a02, 71aef9, a57275, e7b913]}
  suitability-13: {type: MC_MULTI, key: [a, b], options: [b9788a, f5383a, 5d5052, 2a1464, 7491d1, "799837"]}
  suitability-14: {type: MC_MULTI, key: [a, b], options: [b64df2, 25482e, "687421", db2171, 07a053, 07b9ae]}
  suitability-15: {type: MC_MULTI, key: [a, b], options: [799d51, 8a4515, 476ce2, 9db847, fbf802, 1cad37]}
  suitability-16: {type: MC_SINGLE, key: [a], options: [6adc88, a7ef60, 956bc4, 74a1d7]}
  suitability-17: {type: MC_MULTI, key: [a, b], options: [ca435b, ff59df, 64cbba, c211ac, 2dbf76, 71307e]}
  suitability-18: {type: CLOZE, key: [fachliche, die Landesbehörde nach Anhörung der IHK, widerruflich], options: [fb8a99, 8f76fd, 915f03]}
  suitability-19: {type: MC_MULTI, key: [a, b], options: [4344b0, 7fedc3, aa16dc, 1b4cce, 980f9a]}
  suitability-20: {type: MC_MULTI, key: [a, b, c], options: [64d1dc, 847ca8, 855dbb, "456919", f89b6b, 564ab9]}
  suitability-21: {type: MC_MULTI, key: [a, b], options: [dadb11, 6aa8a2, 119dbc, 46c0eb, 37986e]}
  suitability-22: {type: NUMBERS, key: ["2", "3", "5"], options: [4c9658, eb9719, ec3c4a, 2b9d7b, 03f732, 3ee3a8]}
  suitability-23: {type: CLOZE, key: [in jedem der beiden Teile, "2", kann angerechnet werden], options: [2b4837, 7204c5, 7c0fa3]}
  suitability-24: {type: CLOZE, key: [eine Ermessensentscheidung, zwingend vorgeschrieben, "einem Verbot, Jugendliche zu beschäftigen"], options: [bd0352, 0cf4cf, 60c216]}
  suitability-25: {type: ORDER, key: [a, b, c, d, e], options: [4451d5, 237ea0, 3521d8, 2f98d6, 484dae]}
  suitability-26: {type: NUMBERS, key: ["1", "5"], options: [060f7d, "061723", 7c72a5, 46a54f, 5b11ef, de5f3b]}
  external-training-01: {type: MC_MULTI, key: [a, b, f], options: [9b548c, 8a909e, b1df00, dd7bc3, a39aeb, 073c6b]}
  external-training-02: {type: MC_SINGLE, key: [a], options: [14e129, 7ef393, 546ae2, 7a489b]}
  external-training-03: {type: MC_MULTI, key: [a, b], options: [9a4cb8, e80c98, 03b75a, 69f4cb, 1cc238, 39b952]}
  external-training-04: {type: NUMBERS, key: ["2", "4"], options: [09d137, ce8d54, 2bc226, aba0b6, 9b5d9f, 3cef79]}
  external-training-05: {type: MC_MULTI, key: [a, b], options: [48d29b, e59153, e37413, e0e240, ee6085, 94b4a0]}
  external-training-06: {type: MC_MULTI, key: [a, b], options: [f04fc1, 55744f, 4fdeeb, e5bad5, 006fb7, d8ec52]}
  external-training-07: {type: MC_MULTI, key: [a, b], options: [0d6903, f4d6a3, 25be3b, 43b3a3, 574f3f, 26c520]}
  external-training-08: {type: MC_SINGLE, key: [a], options: [6357be, da9c8d, 3e5aae, 84ce86]}
  external-training-09: {type: CLOZE, key: [kooperativen, bis zum Ausbildungsabschluss, der Bildungsträger], options: [9372c4, 18abaa, b5c078]}
  external-training-10: {type: CLOZE, key: [Leitbetrieb mit Partnerbetrieben, Ausbildungskonsortium, Überbetriebliche Ausbildung], options: [a8532b, "224610", 4c16c3]}
  external-training-11: {type: NUMBERS, key: ["1", "5"], options: ["607263", 73b500, a3d9d5, e47cec, "179379"]}
  external-training-12: {type: MC_SINGLE, key: [a], options: ["700066", c56579, c565f2, 7261b0, 1c3018]}
  pre-vocational-programs-01: {type: MC_SINGLE, key: [a], options: [b82181, 99e30b, 02183b, 241e3d]}
  pre-vocational-programs-02: {type: MC_MULTI, key: [a, b, c], options: ["424144", "129350", b963ff, 3c6f43, 82c1eb, f39a9a]}
  pre-vocational-programs-03: {type: MC_MULTI, key: [a, b], options: [94d8ce, 7ccce7, ab8fbc, 5f7fa2, 3d3ce6, 2e2de9]}
  pre-vocational-programs-04: {type: CLOZE, key: [vor Beginn anzeigen, die IHK, die nach Landesrecht zuständige Behörde], options: [60a686, 665d06, a3a386]}
  pre-vocational-programs-05: {type: CLOZE, key: ["4", "12", "20"], options: [b7e3fe, 1197ed, 37b330]}
  pre-vocational-programs-06: {type: MC_MULTI, key: [a, b], options: [c2197e, abd53e, 872ccd, af0715, 49b550, 704f8c]}
  pre-vocational-programs-07: {type: MC_MULTI, key: [a, b, c], options: [721dbb, 2132f8, 447a9a, 27639a, a799d8, 5eb614]}
  pre-vocational-programs-08: {type: NUMBERS, key: ["2", "4", "7"], options: [a3d745, b1df00, 8e49c0, 6f0f87, 9d01d7, 4d66ff, 93469a]}
  pre-vocational-programs-09: {type: MC_MULTI, key: [a, b], options: [92d616, f0a98c, 296ad4, 5eb4fc, f4aca1]}
  pre-vocational-programs-10: {type: MC_SINGLE, key: [a], options: [5a6197, e402b2, bead68, d244cc, e5df3c]}
  pre-vocational-programs-11: {type: MC_MULTI, key: [a, b, c], options: [d472d8, 5a395e, f94d21, 6494e0, d48920, 9e8063]}
  pre-vocational-programs-12: {type: MC_SINGLE, key: [a], options: [3cfea4, c7bc05, e8ddd0, 4f5bb5]}
  pre-vocational-programs-13: {type: MC_MULTI, key: [a, b], options: [cb9f16, 0afa9d, d8685a, fa5c02, b56f19, 2ebf32]}
  pre-vocational-programs-14: {type: MC_SINGLE, key: [a], options: [23b0e4, cdf2ba, 1d1fc8, 8e56d1, e5d609]}
  training-roles-01: {type: CLOZE, key: [die GmbH, Ausbildungsbeauftragter, Ausbildungsberater], options: [d67c29, d48431, 19354b]}
  training-roles-02: {type: MC_MULTI, key: [a, b], options: [1413ce, 0abe21, ba2a3f, 86f7cc, 1b2888, faae46]}
  training-roles-03: {type: MC_SINGLE, key: [a], options: [4c57fe, 499bee, 20d9b5, a080a4]}
  training-roles-04: {type: MC_MULTI, key: [a, b, c], options: [6486a6, 82f1a1, 59e66b, "445252", 68b4d8, b4d4d5]}
  training-roles-05: {type: MC_MULTI, key: [a, b], options: [07fe25, 542ad4, 35da03, a96fe4, "088122"]}
  training-roles-06: {type: MC_MULTI, key: [a, b], options: [5bcaf8, 380ac5, 1ccdac, 7a0eba, 25473f, 3c415d]}
  training-roles-07: {type: MC_SINGLE, key: [a], options: [8704d2, 7893a8, efbf24, df666c]}
  training-roles-08: {type: NUMBERS, key: ["1", "4", "5"], options: [43c24c, 4ce550, 3693ee, 90e885, b16927, "375774"]}
  training-roles-09: {type: MC_SINGLE, key: [a], options: [7440a0, 8bcad3, abc627, 9cfd49, 2abd1f]}
  training-roles-10: {type: MC_MULTI, key: [a, b], options: [2ec534, 85075c, d6b7a8, ea5a4d, 34ee4a, c52774]}
  training-roles-11: {type: MC_MULTI, key: [a, b], options: [9e5fd1, df7f0d, 614f76, c56036, 28d8c9]}
  training-roles-12: {type: NUMBERS, key: ["2", "3", "6"], options: [cb5925, baf7a1, 41f316, 7f4db6, e33100, 47d6da]}
  training-roles-13: {type: MC_MULTI, key: [a, b], options: [9308f6, 42addf, "464915", 04424a, a3f90b, "646082"]}
  training-roles-14: {type: CLOZE, key: ["50", der Unternehmer, auf die Gefahr hinweisen], options: [136c24, 4549d7, baa06c]}
  training-roles-15: {type: MC_SINGLE, key: [a], options: [d64e65, 3b376f, 210d04, 1cc95f]}
  training-roles-16: {type: MC_MULTI, key: [a, c], options: [ef7f63, 243e3e, 1c1f5b, b15da6, a202c0, 6cac86]}
  training-roles-17: {type: MC_SINGLE, key: [a], options: [e2abbe, cd5c5b, 5827fb, c36f17]}
  training-roles-18: {type: CLOZE, key: [nebenberufliche Ausbilderin, drei, "16"], options: [ac922f, 45d551, b5288e]}
  training-regulation-01: {type: MC_MULTI, key: [a, b], options: ["735558", 44c86f, 218bae, "144426", c9b751, be2079]}
  training-regulation-02: {type: MC_MULTI, key: [a, b], options: [158fa1, 2b091e, ddfb1f, 02f80f, a74fed, "444900"]}
  training-regulation-03: {type: NUMBERS, key: ["2", "5", "7"], options: [8bd25d, aff444, 30827e, 4f1a73, 2b0c6a, 082b78, 52bcca]}
  training-regulation-04: {type: MC_SINGLE, key: [a], options: [55a65a, f914e2, 50078b, b0135f]}
  training-regulation-05: {type: NUMBERS, key: ["1", "3", "4"], options: [62ced7, "350875", 62218d, f20797, 24418d, f0deeb]}
  training-regulation-06: {type: MC_MULTI, key: [a, b], options: [c6f128, e86588, 6863ec, 04a169, 461cc1, 96267f]}
  training-regulation-07: {type: CLOZE, key: ["24", "36", der Bund], options: [b7e3fe, 1197ed, bcf863]}
  training-regulation-08: {type: MC_SINGLE, key: [a], options: [6976fd, c69156, e4e7c7, 1a64d8]}
  training-regulation-09: {type: MC_SINGLE, key: [a], options: [f399ea, ed998c, b5e8d1, "362013"]}
  training-regulation-10: {type: MC_MULTI, key: [a, b], options: [030d1e, b73160, 3ade2f, 88b982, a827fd, 7eb3d5]}
  training-regulation-11: {type: MC_MULTI, key: [a, b], options: [168a0a, 1d0801, 1c4b87, a2e64e, 41b750, 875a3d]}
  training-regulation-12: {type: MC_MULTI, key: [a, b], options: [dc4319, d30146, 3f9865, 0616d0, bc1192, d04f79]}
  training-regulation-13: {type: MC_MULTI, key: [a, b], options: [c4dc2e, db0fa9, 3e12b6, 6d4e0f, 48aeb4, 156dcb]}
  training-regulation-14: {type: MC_MULTI, key: [a, b], options: [8a9e86, d57928, 510c58, 84a094, f04b85, d1e881]}
  training-regulation-15: {type: MC_MULTI, key: [a, b], options: [0ef34f, 3c3a5e, 8bc269, b31955, 6312fe]}
  training-regulation-16: {type: MC_MULTI, key: [a, b, c], options: [22ed69, ac2f42, e1f2c9, 268b37, f32a04, 58f6f7]}
  training-regulation-17: {type: MC_SINGLE, key: [a], options: [76cd79, "710358", 870b5b, 4b5c3f]}
  training-regulation-18: {type: MC_SINGLE, key: [a], options: [3e5a1e, 1f3ddf, 24d16e, 12c7cb]}
  training-regulation-19: {type: CLOZE, key: [Ausbildungsrahmenplan, Ausbildungsberufsbild, Rahmenlehrplan], options: [8646cf, 5ce520, 8be476]}
  training-regulation-20: {type: ORDER, key: [a, b, c, d, e, f], options: [de72a8, 8ed2aa, 7e00c1, 878d19, c84a29, 13584a]}
  training-plan-01: {type: MC_MULTI, key: [a, b], options: [db06f3, a5c9a8, 80a67d, "272436", a26dbc, 1abbf9]}
  training-plan-02: {type: NUMBERS, key: ["2", "3", "6"], options: [b3464d, 14b2d6, ae75d8, ac9a76, dbe203, bfb83f]}
  training-plan-03: {type: MC_SINGLE, key: [a], options: [dfb2ef, fa80be, 52caf1, 1dcdec]}
  training-plan-04: {type: MC_MULTI, key: [a, b], options: ["217068", a6a1bd, f8a953, e95032, e9692c]}
  training-plan-05: {type: MC_MULTI, key: [a, b], options: [85727e, 89666e, 1a7c15, b71e2f, d51349, fc3de2]}
  training-plan-06: {type: CLOZE, key: [wirksam, eine Ordnungswidrigkeit, die Eintragung ablehnen], options: [915f03, 218a50, 1b6c3e]}
  training-plan-07: {type: MC_SINGLE, key: [a], options: [b96e10, "019854", 4199db, "864447"]}
  training-plan-08: {type: MC_MULTI, key: [a, b], options: [099cb4, 7b7dd7, c3633d, c1431f, 5330df]}
  training-plan-09: {type: CLOZE, key: ["5", "33"], options: [9c8ea2, caa074]}
  training-plan-10: {type: NUMBERS, key: ["1", "5"], options: [0ad21e, 5a7839, 1f7fb7, 40ac99, baff5a]}
  training-plan-11: {type: MC_MULTI, key: [a, b], options: [8a9dec, "330296", 28505b, ea2ef2, 64ef53, 4fbcea]}
  training-plan-12: {type: MC_SINGLE, key: [a], options: [43de53, 1d976b, 5603e0, c1fc57]}
  training-plan-13: {type: MC_MULTI, key: [a, b], options: [a88578, 3b04d2, 7569b0, 3a06f8, "975367", 617e3b]}
  training-plan-14: {type: MC_SINGLE, key: [a], options: [0ba600, 57934c, 70f4b7, 84453e]}
  training-plan-15: {type: MC_MULTI, key: [a, b], options: [c521b2, aed991, b90467, c4270d, 503be6]}
  training-plan-16: {type: NUMBERS, key: ["3", "5", "6"], options: [67c58b, 08994a, e52932, be4167, "717132", a946c9]}
  training-plan-17: {type: MC_MULTI, key: [a, b], options: [8631fb, 3f0831, 364a64, 738ed3, 0b0900, 01cb0d]}
  training-plan-18: {type: MC_MULTI, key: [a, b], options: [a01e75, 2c0911, 73a058, 5384df, 9b8c74]}
  training-plan-19: {type: MC_MULTI, key: [a, b], options: [ece349, 8ae7d7, 19e4aa, "453715", f03fbf, a57630]}
  training-plan-20: {type: MC_SINGLE, key: [a], options: [e877b2, f57296, 9ed0e7, 3ed85a]}
  training-plan-21: {type: MC_MULTI, key: [a, b], options: [a5810a, cb83ea, b9267b, e2fc1c, "811296"]}
  training-plan-22: {type: MC_SINGLE, key: [a], options: [98d671, 7fc998, 29ae16, ef87ad]}
  training-plan-23: {type: ORDER, key: [a, b, c, d, e], options: [b60e4e, bed4df, 3e66ef, 0f25cc, 6ee147]}
  training-plan-24: {type: CLOZE, key: [Input, Outcome, Prozess, Output], options: [bc0439, b38cfe, f3b062, "053987"]}
  training-plan-25: {type: CLOZE, key: [der Ausbildungsordnung, die Lernplätze, der Ausbildende], options: [41cf67, 77f930, 3375de]}
  training-plan-26: {type: NUMBERS, key: ["2", "4"], options: [0ec4a5, 4ea56a, 81571b, b92f2b, f37969, 44d076]}
  training-plan-27: {type: MC_SINGLE, key: [a], options: [77a8d9, 28e3d3, 8203ba, 4dff8e, c61f12]}
  training-plan-28: {type: MC_MULTI, key: [a, b], options: [7945b7, b7a5ce, bb9a3c, 0b663a, 7f9ea1]}
  training-plan-29: {type: MC_SINGLE, key: [a], options: [bcc368, 4a9c5d, fc7830, 07a574]}
  training-plan-30: {type: ORDER, key: [a, b, c, d, e], options: [d8c4b5, 06a102, 97f295, e951e3, cfc03a]}
  works-council-01: {type: MC_SINGLE, key: [a], options: [84cacb, f06df9, 05868b, "233530", 8707ea]}
  works-council-02: {type: CLOZE, key: [Zustimmungsrecht, nur der Arbeitgeber, "500"], options: [3ea38f, 42aef2, 497e22]}
  works-council-03: {type: MC_MULTI, key: [a, b], options: [a4e1cc, c9c795, "564995", 8cf811, f3d8a2, a93bc3]}
  works-council-04: {type: MC_MULTI, key: [a, b], options: [fe3ced, 851baa, e9db40, e50db2, 42e7a1, 25585b]}
  works-council-05: {type: MC_SINGLE, key: [a], options: [77555b, 6e0caf, 5e04b2, 150e8f]}
  works-council-06: {type: MC_SINGLE, key: [a], options: [ba5880, 50dcc0, 31cb13, 5eea38, ea67d7]}
  works-council-07: {type: MC_MULTI, key: [a, b], options: [b48ae6, a16e5b, ad69ab, 38593d, f8f6a7, a092fb]}
  works-council-08: {type: MC_MULTI, key: [a, b, c], options: [574eb3, cc2631, 1adbe1, 54e1bd, 9d938c, 6c79ac]}
  works-council-09: {type: MC_MULTI, key: [a, b], options: [24325c, 7905bf, e48715, b72824, a8e0c5, 01ec30]}
  works-council-10: {type: MC_MULTI, key: [a, b], options: [6681f7, 82d35e, fe3f4d, ece534, 5cf1f2, d49bde]}
  works-council-11: {type: MC_MULTI, key: [a, b], options: [bc5301, 88e52c, b8cab8, e16e8f, ed8211]}
  works-council-12: {type: NUMBERS, key: ["2", "3", "6"], options: [ac98ab, c52f88, b64831, dd82ee, 0c1462, ac3905]}
  works-council-13: {type: MC_SINGLE, key: [a], options: [d249d4, 9d9a04, 918aa9, 8897c0]}
  works-council-14: {type: NUMBERS, key: ["1", "4"], options: [64b019, cc8afa, ef345c, 37c427, 4054c6, fceab4]}
  works-council-15: {type: MC_SINGLE, key: [a], options: [43eded, 56d304, 9c877f, c200bc, 5e2024]}
  works-council-16: {type: CLOZE, key: [weder wählen noch kandidieren, nur wählen, wählen und kandidieren, nur wählen], options: [9a9562, "427061", 154ef3, cf35bb]}
  works-council-17: {type: CLOZE, key: [die Einigungsstelle, das Arbeitsgericht, der Arbeitgeber, das Arbeitsgericht], options: [5a92f6, 825b5b, 1c09f5, b67edc]}
  works-council-18: {type: MC_MULTI, key: [a, b], options: [68cf5d, f4721c, cacd3d, b9c1f3, b8cd70]}
  works-council-19: {type: ORDER, key: [a, b, c, d], options: [9d08ce, 5098aa, 5dcbc8, 7c7d58]}
  works-council-20: {type: ORDER, key: [a, b, c, d, e], options: [871ebd, 46f199, 53ee8b, a6cba0, a6b4e3]}
  youth-representation-01: {type: CLOZE, key: [wählen und kandidieren, wählen und kandidieren, nur kandidieren, nur wählen], options: [d20f04, c8a47e, ff2587, 2caad2]}
  youth-representation-02: {type: MC_SINGLE, key: [a], options: [808ef9, c2b9b2, "241491", "817732", d8cfbb]}
  youth-representation-03: {type: CLOZE, key: ["2", von Oktober bis November, der Betriebsrat], options: [1c5099, 514cb1, ddc731]}
  youth-representation-04: {type: MC_MULTI, key: [a, b], options: [9d845a, 86ab69, "024733", 6e834f, 26cc40, 2a76a8]}
  youth-representation-05: {type: MC_MULTI, key: [a, b], options: [1e371f, bf70f9, 8abd19, 351a63, 57d27e, 89f1a1]}
  youth-representation-06: {type: MC_SINGLE, key: [a], options: [51cd06, d347b3, "625617", 1d22c3, 1f5909]}
  youth-representation-07: {type: MC_MULTI, key: [a, b, c], options: [2857b8, b6e6d8, 3f7887, c1134f, 00417b, 70a60b]}
  youth-representation-08: {type: MC_SINGLE, key: [a], options: [7dfbfb, e7aae8, a38423, cee792]}
  youth-representation-09: {type: MC_MULTI, key: [a, b], options: [98acc3, 2fdbdd, "309088", 751a77, b65acd, 0e8f66]}
  youth-representation-10: {type: MC_MULTI, key: [a, b, c], options: ["030873", 14fff3, d6c65e, 23e44f, 8aa890, 106f9f]}
  youth-representation-11: {type: NUMBERS, key: ["1", "3", "5"], options: [554aca, a9547b, e7898d, af41b7, c7aadb, 1f7d7d]}
  youth-representation-12: {type: NUMBERS, key: ["2", "4"], options: [faf082, 97c838, 0ace34, f928d2, "142946", be0acc]}
  youth-representation-13: {type: MC_SINGLE, key: [a], options: [0935bc, 85e0ff, 16a957, 3c92cc]}
  youth-representation-14: {type: MC_MULTI, key: [a, b], options: [54cb01, fb09ff, 8563a9, dc570a, c44552]}
  youth-representation-15: {type: MC_MULTI, key: [a, b], options: [8bc7d6, 3a3704, cfe14d, 2cbf83, 9dfb96]}
  youth-representation-16: {type: ORDER, key: [a, b, c, d, e], options: [9b8bb4, 1b4365, fd3272, ebdf5c, e6092e]}
  school-cooperation-01: {type: MC_MULTI, key: [a, b], options: [c0a4c0, ee8c27, 68d97d, "335496", 6d7fc6, fefeee]}
  school-cooperation-02: {type: MC_MULTI, key: [a, b], options: [ee7f3e, 7d11ea, f9105d, d9c35e, b549db, de37cf]}
  school-cooperation-03: {type: MC_MULTI, key: [a, b], options: [d144c8, 44127a, 5145ae, 5eb072, bb1017, 043a9b]}
  school-cooperation-04: {type: MC_SINGLE, key: [a], options: ["889964", 18b6fa, e8ad7a, da8353]}
  school-cooperation-05: {type: CLOZE, key: ["8", "4", "28"], options: [14172e, acc37c, 5a5ff1]}
  school-cooperation-06: {type: MC_MULTI, key: [a, b], options: ["664152", 21e60c, cdc91b, 4c6165, f85b15, c63937]}
  school-cooperation-07: {type: MC_MULTI, key: [a, b], options: [6079ed, 6fa35b, 1af928, b281aa, 4f4936, d2876e]}
  school-cooperation-08: {type: MC_SINGLE, key: [a], options: [cea10e, 88d810, 75a47a, 8519da]}
  school-cooperation-09: {type: MC_MULTI, key: [a, b], options: [406bfb, 55fa85, dd9829, d34bed, "181290", f39e20]}
  school-cooperation-10: {type: MC_SINGLE, key: [a], options: [4a7659, 1e3fe4, ad5fcd, ea39a9, 8664af]}
  school-cooperation-11: {type: MC_MULTI, key: [a, b], options: [6a23c7, 47ce02, e001cb, ef48e9, 4e79a5, 63da42]}
  school-cooperation-12: {type: MC_SINGLE, key: [a], options: [83ce18, 820e67, 87ce0f, 4bfb5f]}
  school-cooperation-13: {type: MC_MULTI, key: [a, b], options: [8b838f, 641fbd, f41265, f520f7, 13dd96, 8083b1]}
  school-cooperation-14: {type: NUMBERS, key: ["2", "3", "6"], options: [b04c38, 92e7de, 079aac, f3a61b, a8bc9f, e38819]}
  school-cooperation-15: {type: CLOZE, key: [Lernsituation, Handlungsfeld, Lernfeld], options: [7ffc92, c7851d, 3f3a57]}
  school-cooperation-16: {type: MC_MULTI, key: [a, b], options: [c353cc, 3f4bf0, aea0b7, 369d5c, ac4e32, "174142"]}
  school-cooperation-17: {type: MC_SINGLE, key: [a], options: [2ba841, eca0ca, afa97a, 2b4508, b36d89]}
  school-cooperation-18: {type: MC_MULTI, key: [a, b], options: [c56fb3, 7b18c3, ed2d8f, dec605, 96d95a, 22de77]}
  school-cooperation-19: {type: MC_SINGLE, key: [a], options: [a8d639, 3d02eb, 3cc9b4, 4c4597, fa252c]}
  school-cooperation-20: {type: MC_MULTI, key: [a, b], options: [e2eb54, 024c3b, 7970f2, 30774d, 7b1698, 22ac30]}
  school-cooperation-21: {type: MC_SINGLE, key: [a], options: [f34d0a, b35cca, b6b25b, 6ea62e]}
  school-cooperation-22: {type: NUMBERS, key: ["1", "5"], options: [3b58f6, ed41ab, c4a61c, 74d7dc, d0a549, 6aeec8]}
  school-cooperation-23: {type: MC_MULTI, key: [a, b], options: [b723a3, "305147", 4b3f13, e13c59, d3a467, ddf57e]}
  school-cooperation-24: {type: MC_MULTI, key: [a, b], options: [22bc75, 0e1b65, af3555, 9b3acd, abc021]}
  school-cooperation-25: {type: NUMBERS, key: ["3", "4"], options: [144aea, c9b349, cc7564, fc9cd9, cb1aaf, 2f4b52]}
  school-cooperation-26: {type: CLOZE, key: [Agentur für Arbeit, Kammer, Berufsschule, Gewerbeaufsicht], options: ["472708", 4d6fcf, 5321fc, 9a4f4d]}
  recruiting-01: {type: MC_MULTI, key: [a, b], options: [3c3adf, 6a51f0, 15b141, a0968c, 62b421]}
  recruiting-02: {type: MC_SINGLE, key: [a], options: [db3689, 9ae99d, "097216", "552334"]}
  recruiting-03: {type: CLOZE, key: [Kinder, "7", "35"], options: [624bba, b72854, 37b330]}
  recruiting-04: {type: MC_SINGLE, key: [a], options: [25ea56, 2ada4f, 43f0b4, dd639d]}
  recruiting-05: {type: MC_MULTI, key: [a, b], options: [422b79, 8ed1fb, "464948", 95ca47, f563ae, 19c378]}
  recruiting-06: {type: NUMBERS, key: ["2", "5"], options: [e301a5, bf6f39, 2ade5a, cbdbe2, c835a6, 6d2166]}
  recruiting-07: {type: ORDER, key: [a, b, c, d], options: ["768563", c5101e, 1ab282, fb4aef]}
  recruiting-08: {type: MC_MULTI, key: [a, b], options: [8a7cc0, 91cae6, 8e62df, b73390, 29f513, 36a5d0]}
  recruiting-09: {type: MC_MULTI, key: [a, b], options: [1b5874, "765864", 3a7eb0, c18719, 965d14, b13b75]}
  recruiting-10: {type: MC_MULTI, key: [a, b], options: [0ca6a0, 988ef1, ce8929, c2ea80, 0eadc8, 2293ea]}
  recruiting-11: {type: MC_MULTI, key: [a, b], options: [b92a02, a2f634, 74fec9, a2f870, 535b19, ef78b1]}
  recruiting-12: {type: MC_MULTI, key: [a, b], options: [b4111b, f8cb48, 3cbe1e, 568e57, 9ddd87]}
  recruiting-13: {type: MC_MULTI, key: [a, b], options: [0fe280, 9c2f43, 02c311, 51e9a0, b1601b]}
  recruiting-14: {type: MC_SINGLE, key: [a], options: [8658ce, df0de1, "638487", 9164c5, 16044d]}
  recruiting-15: {type: CLOZE, key: [auf den Beruf neugierig machen, mit persönlichen Vorteilen locken, zum Bewerbungsformular führen], options: [73a9f1, 71e2b1, 59b1a4]}
  recruiting-16: {type: MC_SINGLE, key: [a], options: [b965ba, 7b793c, bcc547, 4a4aaf, f4731a]}
  recruiting-17: {type: MC_MULTI, key: [a, b], options: [4d7722, 44e42d, f6b73b, d2460f, 0a5664, 8d9b45]}
  recruiting-18: {type: MC_MULTI, key: [a, b], options: [5443b7, "364271", 04279a, 71de3b, baadbc, 67bcce]}
  recruiting-19: {type: NUMBERS, key: ["1", "4", "6"], options: ["039006", 8c863d, 1d4ca9, "467845", f79e74, 1e57ef]}
  recruiting-20: {type: MC_SINGLE, key: [a], options: [700ffe, 7611ad, 4618bc, "551376"]}
  applicant-selection-01: {type: MC_MULTI, key: [a, b], options: [9e536f, 90ac80, 3997e1, 730bc1, 8cc732, 6df5c2]}
  applicant-selection-02: {type: MC_MULTI, key: [a, b], options: [02ee49, 0051aa, 260aba, 04c96e, d20426, 58a31a]}
  applicant-selection-03: {type: MC_SINGLE, key: [a], options: [d38a4e, 6d3efa, 1275d5, c93fe4, "636695"]}
  applicant-selection-04: {type: CLOZE, key: [den Primäreffekt, sozial erwünschte Antworten, kein Teilnahmerecht], options: [6ba5dd, 80822c, 9930f5]}
  applicant-selection-05: {type: MC_SINGLE, key: [a], options: [42f2cd, 38cff5, b6ff63, 5d9c5d, 3a03a7]}
  applicant-selection-06: {type: MC_MULTI, key: [a, b], options: [4e229d, 63b47e, 58060c, a97dce, 41f096]}
  applicant-selection-07: {type: MC_MULTI, key: [a, b], options: [76bbc8, 881dd2, 4db98d, 50fbc2, bb14e4, 645b18]}
  applicant-selection-08: {type: MC_MULTI, key: [a, b], options: [d514f6, 80e93a, a2e7e7, 62a115, d2700e, "030229"]}
  applicant-selection-09: {type: CLOZE, key: [Persönlichkeitstest, Intelligenztest, Konzentrationstest, Kenntnistest, ein Test der allgemeinen Intelligenz], options: [070b08, fd7bde, 80812d, ed2f8b, c358c1]}
  applicant-selection-10: {type: MC_SINGLE, key: [a], options: [a9cfcf, 4562c1, f9cf85, 8f6fc3, 5a9901]}
  applicant-selection-11: {type: MC_MULTI, key: [a, b], options: [c8595c, fbed20, 225e4f, f71d07, c0557f, "416146"]}
  applicant-selection-12: {type: MC_MULTI, key: [a, b], options: [5fe9ea, 03958d, 60a644, 7c1c19, c821c0, 5f6dda]}
  applicant-selection-13: {type: MC_MULTI, key: [a, b], options: [ebe583, eee90f, 7765a1, "717107", c27f63]}
  applicant-selection-14: {type: MC_SINGLE, key: [a], options: [7d1328, 9f9bb0, 650c51, e4c183]}
  applicant-selection-15: {type: MC_MULTI, key: [a, b], options: [af6c2a, ee8cc4, e5e42e, fca77f, 6fa69f]}
  applicant-selection-16: {type: NUMBERS, key: ["2", "4", "5"], options: [7238de, 4655c9, e74361, 0d33b4, 370cbe, ded9d7]}
  applicant-selection-17: {type: MC_MULTI, key: [a, b], options: [f8d089, cab146, 8125c0, 70e768, e81a7e, 97542c]}
  applicant-selection-18: {type: CLOZE, key: [6. Mai, "3300", entfiele diese Obergrenze], options: [dfc8ae, "383317", a0bd71]}
  applicant-selection-19: {type: MC_MULTI, key: [a, b], options: ["658039", e145fb, 1b94fb, d0f32a, 20fe52, 06db9c]}
  applicant-selection-20: {type: NUMBERS, key: ["1", "2", "6"], options: ["582442", 99fc00, 481fe0, 4195bd, b041a2, 7b118e]}
  applicant-selection-21: {type: MC_MULTI, key: [a, b], options: [f89be0, bbedae, 67ff31, 7eb93f, c39c5e, "844275"]}
  applicant-selection-22: {type: MC_MULTI, key: [a, b], options: [04f66c, 7e47ed, 80d358, 321f4b, af41fa, ae79c5]}
  applicant-selection-23: {type: MC_MULTI, key: [a, b], options: [375a01, 60aa02, 19d2be, 00b66a, 8254a4]}
  applicant-selection-24: {type: MC_MULTI, key: [a, b], options: [e36a7b, f4752a, 3e8a1a, 5128d7, eaf19b, 541e92]}
  applicant-selection-25: {type: NUMBERS, key: ["1", "4", "6"], options: [595d25, ec1f4d, ae676b, 9d21ca, ea707e, dd3c42, bad94c]}
  applicant-selection-26: {type: MC_SINGLE, key: [a], options: [b6226e, 739d90, 8db5ef, 89fa5d, 9eb822]}
  applicant-selection-27: {type: MC_SINGLE, key: [a], options: [3da925, a0afea, ca236d, 5c155d]}
  applicant-selection-28: {type: MC_SINGLE, key: [a], options: [17a6c7, "916188", 4b1c75, 9c1b53]}
  applicant-selection-29: {type: ORDER, key: [a, b, c, d, e, f, g], options: [2b2e14, "733210", 43a5db, 4923c4, 833d7d, 7c86b0, e192c0]}
  applicant-selection-30: {type: ORDER, key: [a, b, c, d, e], options: [9409ac, 9cd113, a83d19, 16d3f2, aa8ddb]}
  training-contract-01: {type: MC_SINGLE, key: [a], options: [4388a8, e3c2e8, 2f27af, daa40e, "526721"]}
  training-contract-02: {type: MC_MULTI, key: [a, b], options: [0a5b7c, 95f23c, 790c96, 8a67b4, 6b6f6c, 2c9d3e]}
  training-contract-03: {type: MC_MULTI, key: [a, b], options: [25de51, 90f60d, d175e6, 2814a3, bb235e, 79595f]}
  training-contract-04: {type: MC_SINGLE, key: [a], options: [a4dc43, ab0469, b985f4, "932964", ce1277]}
  training-contract-05: {type: MC_MULTI, key: [a, b], options: [8763c0, "647519", 43a8f0, a6d868, 6c1d10, d7acfa]}
  training-contract-06: {type: MC_MULTI, key: [a, b], options: [c7eb97, 5d4516, 3a8ed4, f88943, 5dd56f]}
  training-contract-07: {type: NUMBERS, key: ["2", "4", "5", "7"], options: [7d5289, fb09ed, d89121, 1a2bf3, 5d01c2, 216b97, d4c2dd]}
  training-contract-08: {type: MC_MULTI, key: [a, b], options: [99d87b, "017379", b7f2fe, 32d8bd, 235b12]}
  training-contract-09: {type: MC_SINGLE, key: [a], options: [5f42c1, 30b2eb, ac7f6c, 3a9868]}
  training-contract-10: {type: CLOZE, key: [der Ausbildende, vor Beginn der Ausbildung, Textform], options: [3375de, dfc8ae, 07397d]}
  training-contract-11: {type: MC_MULTI, key: [a, b], options: [2fc322, f76a2c, c6b21a, f936ab, c2df1f, 59fd86]}
  training-contract-12: {type: NUMBERS, key: ["1", "3", "4"], options: ["874623", c2ae48, 6a5ff1, bdee9d, 87f4d4, 664bab]}
  training-contract-13: {type: MC_MULTI, key: [a, b], options: [b1a816, b66f7a, 5e23b0, 6a6814, 2ae3cd]}
  training-contract-14: {type: MC_MULTI, key: [a, b], options: ["271681", 108bb2, 4b418d, 2e3c50, f2d97b, 43eb01]}
  training-contract-15: {type: MC_SINGLE, key: [a], options: [6fbef2, db0e4f, be9171, 41320f]}
  training-contract-16: {type: MC_MULTI, key: [a, b, c], options: [c6b2e9, 30fd29, 7c04d9, 02d7ac, b54196, 13ce91]}
  training-contract-17: {type: MC_MULTI, key: [a, b], options: [fc5268, e212d7, 3a792a, 006c9e, "506543", 9211e9]}
  training-contract-18: {type: MC_SINGLE, key: [a], options: [3f3471, 5917c3, 9c52f3, cc2233, aa2220]}
  training-contract-19: {type: ORDER, key: [a, b, c, d, e, f], options: [5e223e, "284979", 8ec426, a4b4cb, 54b38d, 49633f]}
  training-contract-20: {type: MC_MULTI, key: [a, b], options: [4b2e52, c2ec88, aea6b1, 7ccb6c, 9445f0, 69fe17]}
  training-contract-21: {type: MC_MULTI, key: [a, b, c], options: [e330e2, 9b3d8e, 09b5e7, 4d47f1, ba8ae2, b99e5f]}
  training-contract-22: {type: CLOZE, key: ["43", "54"], options: [3aa372, ebff63]}
  training-contract-23: {type: MC_SINGLE, key: [a], options: [335b5d, 90bae7, faa8eb, 77e600, 7ee961]}
  training-contract-24: {type: ORDER, key: [a, b, c, d, e], options: [7217c7, 2fa154, 5dc96b, b7b1ce, 6fdf3c]}
  training-contract-25: {type: MC_MULTI, key: [a, b], options: [59aa45, 8f81cc, 9ffa7c, 944a77, 609f56]}
  training-contract-26: {type: MC_MULTI, key: [a, b], options: [90afbc, 7514fb, 6ccdbb, d5b54e, 84b13a, a46215]}
  training-contract-27: {type: CLOZE, key: ["6", "36"], options: [d951e0, "083902"]}
  training-contract-28: {type: MC_SINGLE, key: [a], options: [6c4bb7, 4d68be, 71442d, a9b2f2, c10bc7]}
  training-contract-29: {type: MC_MULTI, key: [a, b], options: [66f240, cbcbc3, "355046", c6ba89, 886e4a, a9c0b6]}
  training-contract-30: {type: NUMBERS, key: ["2", "3", "6"], options: [55a171, 5eae40, d7ff03, 4dcba4, 798cb3, 57c69a]}
  training-contract-31: {type: CLOZE, key: [eine angemessene Vergütung, darf kürzer als ein Monat sein, unaufgefordert], options: ["935087", f30976, 52367a]}
  training-contract-32: {type: MC_SINGLE, key: [a], options: [2d411b, 3f163b, ea27b3, 415a7b]}
  rights-and-duties-01: {type: MC_MULTI, key: [a, b, c], options: [8be2bc, 0a6a0e, ebcd8b, cb78ee, 182a31, cc6e71]}
  rights-and-duties-02: {type: NUMBERS, key: ["2", "5"], options: [1183bc, 519de2, f653c6, e8e1f2, 7dbe52, 1e30d6]}
  rights-and-duties-03: {type: MC_MULTI, key: [a, b], options: [a4729e, 8dc25b, c89623, aea9fd, "311231", 3c61d9]}
  rights-and-duties-04: {type: MC_MULTI, key: [a, b], options: [8aa164, 3d1208, 26c566, df6f19, db217d]}
  rights-and-duties-05: {type: MC_MULTI, key: [a, b], options: [85a042, c0429f, a93656, e15373, bf4b5d]}
  rights-and-duties-06: {type: MC_SINGLE, key: [a], options: [83e78a, "884539", e13c50, f0d932, 28b113]}
  rights-and-duties-07: {type: MC_MULTI, key: [a, b], options: [83a4a6, e18dfd, "694862", f85892, fca538, 030f02]}
  rights-and-duties-08: {type: MC_SINGLE, key: [a], options: [ab1b3b, e0a528, 5ad9f6, 0e8ae6]}
  rights-and-duties-09: {type: MC_MULTI, key: [a, b], options: [7dd4be, d60617, "853925", c893e8, 98ad8b]}
  rights-and-duties-10: {type: CLOZE, key: [dem Ausbildenden, der Auszubildenden, dem Ausbildenden, dem Ausbildenden, der zuständigen Stelle], options: [c14882, 9dc56c, 14f8c5, 1edb4c, e48eec]}
  rights-and-duties-11: {type: MC_SINGLE, key: [a], options: [38a12c, 9ebc02, 3e9040, c06b49]}
  rights-and-duties-12: {type: CLOZE, key: [Montag, er ihn bei der Krankenkasse abruft, ersten], options: [dfc8ae, c30fa1, b1839e]}
  rights-and-duties-13: {type: MC_SINGLE, key: [a], options: [6675f5, 5da4a1, bb2ee5, 674e54, 674df2]}
  rights-and-duties-14: {type: MC_MULTI, key: [a, b, c], options: [94cd5b, "894610", 7687a1, bcdb32, c3a978, 9d78fb]}
  rights-and-duties-15: {type: MC_MULTI, key: [a, b], options: [8c8913, c05da5, 60d410, 749d7d, cd7e0a, 4502a3]}
  rights-and-duties-16: {type: MC_SINGLE, key: [a], options: [5d035d, ec700f, 2e5b14, df68a9]}
  rights-and-duties-17: {type: MC_MULTI, key: [a, b], options: [7d77cc, 802cda, deebdd, a65f90, 7686ff, 512f49]}
  rights-and-duties-18: {type: MC_MULTI, key: [a, b], options: [b752b0, 3840cf, 7ace32, ca981b, a83bb8]}
  rights-and-duties-19: {type: NUMBERS, key: ["2", "5"], options: [5ff717, 7c44df, af9912, df45f6, 729dd8, f1fa81]}
  rights-and-duties-20: {type: CLOZE, key: [Krankenkasse, von Beginn an pflichtversichert, der Betrieb allein], options: [e5087a, 77b12d, "771432"]}
  pay-and-leave-01: {type: MC_SINGLE, key: [a], options: ["929700", 0ac0fb, "807724", 7bc41c, 1fdd43]}
  pay-and-leave-02: {type: MC_MULTI, key: [a, b], options: [a5e73c, cf2113, dc4dd6, 563c0d, 5ba4c0, "286015"]}
  pay-and-leave-03: {type: MC_MULTI, key: [a, b], options: [9cfb98, 479e05, b423f4, 2c1d35, fb71b0]}
  pay-and-leave-04: {type: MC_MULTI, key: [a, b], options: ["025177", 577a14, b08a9d, e8d111, 9e43e3, 9aad41]}
  pay-and-leave-05: {type: MC_MULTI, key: [a, b], options: [3ff36e, 0a481b, f6d338, 7eafa5, bf6e48, c96879]}
  pay-and-leave-06: {type: MC_SINGLE, key: [a], options: [1bd832, 8c572b, 88eab1, bbf272, 58c907]}
  pay-and-leave-07: {type: CLOZE, key: ["1056", "902"], options: [dff5b8, 87cb5d]}
  pay-and-leave-08: {type: MC_SINGLE, key: [a], options: [006fda, 226d7f, 1958dc, b2a1a3, 20291f]}
  pay-and-leave-09: {type: CLOZE, key: ["600", "630"], options: [7995bc, b86103]}
  pay-and-leave-10: {type: NUMBERS, key: ["2", "3", "5"], options: [70ef7c, 0d43f5, a04fed, dc8746, 00e1a5, bf7932]}
  pay-and-leave-11: {type: MC_SINGLE, key: [a], options: [2e9e7d, da822d, 58be3e, cd227f, 8a0a23]}
  pay-and-leave-12: {type: MC_MULTI, key: [a, b], options: [af0eca, eebcf9, b067d0, 242c69, 18c250, 3fae94]}
  pay-and-leave-13: {type: MC_SINGLE, key: [a], options: [4e72db, b5b4a8, aa2f34, daf46d]}
  pay-and-leave-14: {type: MC_MULTI, key: [a, b], options: [8dc5e8, 4acc29, 014b44, 371d49, f23975, 44703c]}
  pay-and-leave-15: {type: MC_SINGLE, key: [a], options: ["086129", acd36c, 7af3f2, "040654"]}
  pay-and-leave-16: {type: CLOZE, key: ["25", "16"], options: [89cbb6, 7d4f4a]}
  pay-and-leave-17: {type: MC_MULTI, key: [a, b], options: [7be071, 21181b, 674df8, "940486", 5cb176, 30ef1d]}
  pay-and-leave-18: {type: MC_MULTI, key: [a, b], options: [b30e28, 25bf25, 735f54, 8e99b3, 30ce42, 808fad]}
  pay-and-leave-19: {type: NUMBERS, key: ["1", "4", "6"], options: [4f8a4a, e71af3, f950ce, d7e380, 5ab45c, f55cc0]}
  pay-and-leave-20: {type: MC_MULTI, key: [a, b], options: [7e1f5c, "248869", 62920d, 8be3aa, c0f44d, 3c00cf]}
  pay-and-leave-21: {type: MC_MULTI, key: [a, b], options: [012a0b, f21479, ebcc71, 0ee7bd, 3acea6]}
  pay-and-leave-22: {type: MC_MULTI, key: [a, b], options: [b5e921, f0fb8a, 6ba787, 7e60d6, "485225", "979066"]}
  pay-and-leave-23: {type: MC_MULTI, key: [a, b], options: [3d9ece, d2a014, f2ce20, "081824", 27c2ac, "558581"]}
  pay-and-leave-24: {type: ORDER, key: [a, b, c, d, e], options: [7293bc, 4afd86, d9fc88, 97ecf9, "882273"]}
  training-abroad-01: {type: MC_MULTI, key: [a, b], options: [158f46, 95e602, 13cdd2, a8d63a, 0fb95a, ac9223]}
  training-abroad-02: {type: MC_SINGLE, key: [a], options: [875bfb, 0e680b, a23913, 4ffbce]}
  training-abroad-03: {type: MC_MULTI, key: [a, b], options: [bcf8b2, 25f473, 560bf9, 0440e2, cf9d91, ff957d]}
  training-abroad-04: {type: MC_SINGLE, key: [a], options: [2874d6, 6b9864, 33ed73, 0327cd, "238232"]}
  training-abroad-05: {type: MC_SINGLE, key: [a], options: [4bfe69, 040c27, 76a4e1, ccfae1, 29a85a]}
  training-abroad-06: {type: NUMBERS, key: ["3", "5", "7"], options: [6907e4, 9943ec, 922f94, ffc7d4, 66bc02, 50b8be, "861633"]}
  training-abroad-07: {type: MC_MULTI, key: [a, b], options: [eee8c8, 2176df, b0ed12, f00a8b, 41310a, 43b238]}
  training-abroad-08: {type: MC_MULTI, key: [a, b], options: [9837bd, 9e1622, f3bf46, 9c8663, 7508f9, 754da6]}
  training-abroad-09: {type: MC_MULTI, key: [a, b], options: [41a820, e523b6, d2ad06, f5c19d, feb6ef]}
  training-abroad-10: {type: CLOZE, key: ["6", "7"], options: [a36227, e8d103]}
  training-abroad-11: {type: MC_MULTI, key: [a, b], options: [a298c0, dfcc53, 8faa6c, e9377e, 93bf64]}
  training-abroad-12: {type: MC_MULTI, key: [a, b], options: [37b840, 285fb3, 0079c9, 25bbea, 9f3da3, 7357a3]}
  learning-conditions-01: {type: MC_SINGLE, key: [a], options: [16aae2, bff2e8, 07e2ca, ed4095, 4cab42]}
  learning-conditions-02: {type: MC_MULTI, key: [a, b], options: [53f10a, fc4588, 7bfd75, e1f2f5, 1ba17d, bab407]}
  learning-conditions-03: {type: MC_MULTI, key: [a, b], options: [7a76dc, 7a8dee, 2544fb, c1dad7, 5a82e7, c4fbb0]}
  learning-conditions-04: {type: MC_SINGLE, key: [a], options: [43e7ab, 0835dc, d4de13, 8dc2ec, ccc63b]}
  learning-conditions-05: {type: MC_SINGLE, key: [a], options: [96b335, 8355e9, d179d1, 876c29, b1b845]}
  learning-conditions-06: {type: MC_MULTI, key: [a, b], options: [a93284, 8fdcd6, fabf23, b93fa2, 84bfed, bd6552]}
  learning-conditions-07: {type: MC_MULTI, key: [a, b], options: [47733d, 86f1b8, 970f44, 4175e6, a892c0, 5f5bc6]}
  learning-conditions-08: {type: MC_MULTI, key: [a, b], options: [301bed, "755482", d42d00, "894694", cabdfd, 4554e6]}
  learning-conditions-09: {type: MC_MULTI, key: [a, b], options: ["493869", 650cf2, b09cc0, 040f3d, 1dac22, 1a85e0]}
  learning-conditions-10: {type: MC_MULTI, key: [a, b], options: [a87433, 82f6a3, f13487, e87611, b69fcb, "838435"]}
  learning-conditions-11: {type: MC_MULTI, key: [a, b], options: [1d5f6e, a66a8c, 0c3f2e, 258a3f, "253579", 892cfb]}
  learning-conditions-12: {type: NUMBERS, key: ["2", "5"], options: [0a9f4c, 47e5a0, 08d1e0, "759450", 8ee21f, 799e5d]}
  learning-conditions-13: {type: MC_SINGLE, key: [a], options: [17b471, bdfd50, 8ddc0e, 5678c8, dc3e30]}
  learning-conditions-14: {type: MC_MULTI, key: [a, b], options: [66ca57, a9a6f6, "275316", 90ac44, 3f7051, ee2499]}
  learning-conditions-15: {type: MC_SINGLE, key: [a], options: [9330d1, fca73d, "324683", 78f8ce, c4eec1]}
  learning-conditions-16: {type: MC_MULTI, key: [a, b], options: [e69cb8, 15558d, a0710b, 048a4a, f198c9, 63c5be]}
  learning-conditions-17: {type: MC_SINGLE, key: [a], options: [796e56, 8d0ee0, 0e9a67, "118510", bd4726]}
  learning-conditions-18: {type: MC_MULTI, key: [a, b], options: [8b6b2d, 05edaf, e60e79, "966350", a94985, "607083"]}
  learning-conditions-19: {type: NUMBERS, key: ["1", "3", "4"], options: [50d2b3, eb3cfc, "879756", "275005", 1f81c7, a82b07]}
  learning-conditions-20: {type: MC_MULTI, key: [a, b], options: ["197920", e8f108, e03338, f5cfdb, ccd3cf, 15e158]}
  learning-conditions-21: {type: ORDER, key: [a, b, c, d, e], options: [ce77ad, 0677b0, e05e1c, be3498, 353d92]}
  learning-conditions-22: {type: MC_SINGLE, key: [a], options: [a9c32d, b64e65, "100818", deee56, 759b29]}
  learning-conditions-23: {type: NUMBERS, key: ["1", "3", "6"], options: [1973a6, 3994cc, 2ed95c, 1387fe, d1a0a4, 6c9e65]}
  learning-conditions-24: {type: CLOZE, key: [Langzeitgedächtnis, Kurzzeit- oder Arbeitsgedächtnis, Ultrakurzzeitgedächtnis, Langzeitgedächtnis], options: [c4003d, d6577e, efe2a5, "398991"]}
  learning-conditions-25: {type: CLOZE, key: [jedes Mal, unregelmäßig, Löschung], options: [31de31, 8589c6, 3f722a]}
  learning-conditions-26: {type: CLOZE, key: [Leitner-System, Loci-Methode, Mindmap], options: [0c7e0d, bf37c7, 520cdb]}
  motivation-and-feedback-01: {type: MC_MULTI, key: [a, b], options: [8b987e, 0116ee, 2d88f7, ef5da4, e9a5bb, 34204c]}
  motivation-and-feedback-02: {type: MC_SINGLE, key: [a], options: [b24ce6, 52a650, 30bc74, 15fe23, 78c02e]}
  motivation-and-feedback-03: {type: NUMBERS, key: ["2", "4"], options: [6a9155, 94aeba, d6d464, 239cff, 613b79, 5e8f13]}
  motivation-and-feedback-04: {type: MC_SINGLE, key: [a], options: [89588f, 1af574, b5a75c, 2d0f3d, f25ca4]}
  motivation-and-feedback-05: {type: MC_MULTI, key: [a, b], options: [2a0973, 3aa63e, 92dbc7, 94d634, d7908a, 7297fb]}
  motivation-and-feedback-06: {type: MC_SINGLE, key: [a], options: [2fcdc6, 957ddf, cfdbba, 76bd95, ccef01]}
  motivation-and-feedback-07: {type: MC_MULTI, key: [a, b], options: [48f9be, 1ca56f, "722971", 0e305b, 2e5e57, eff84f]}
  motivation-and-feedback-08: {type: MC_MULTI, key: [a, b], options: [25304a, c035ca, 0a3182, 9bc75e, 4a5336, 7fa8b3]}
  motivation-and-feedback-09: {type: MC_MULTI, key: [a, b], options: [f88421, 9247c2, c827b9, a9724e, 368ca5, c29182]}
  motivation-and-feedback-10: {type: MC_SINGLE, key: [a], options: [e018e9, 013d77, fd8483, 62264b, c3cb44]}
  motivation-and-feedback-11: {type: MC_SINGLE, key: [a], options: [a2cc31, "858116", 74f517, 6669c6, 95a36e]}
  motivation-and-feedback-12: {type: NUMBERS, key: ["1", "5", "6"], options: [6f0601, 7c30ed, af045f, 5bf749, 3c4254, 9551e7, 93b4c8]}
  motivation-and-feedback-13: {type: MC_MULTI, key: [a, b], options: [7b475f, 6d48dd, 17f606, d2a9af, b64363]}
  motivation-and-feedback-14: {type: MC_MULTI, key: [a, b], options: [d02ff9, a61f8d, fc1705, f0b0f3, 6024bc, 405dbf]}
  motivation-and-feedback-15: {type: MC_MULTI, key: [a, b], options: [89352b, 3367df, "416019", 16b7ac, 7469e7, ae664c]}
  motivation-and-feedback-16: {type: MC_MULTI, key: [a, b], options: [9aa7db, e8e91b, 60cef9, 32ec97, "377776", b63a8c]}
  motivation-and-feedback-17: {type: MC_MULTI, key: [a, b], options: [e8e958, 923d7f, 3ec989, "721367", 15d14d, d0bb38]}
  motivation-and-feedback-18: {type: MC_SINGLE, key: [a], options: [f03bd9, e4c8f5, f72d82, 2c991f]}
  motivation-and-feedback-19: {type: MC_SINGLE, key: [a], options: [a96a9a, dab615, 6de737, a6e856, 7950ca]}
  motivation-and-feedback-20: {type: MC_MULTI, key: [a, b], options: [1b2834, b727ee, 6b726f, f46b11, d0d9f3, a3fdeb]}
  motivation-and-feedback-21: {type: NUMBERS, key: ["1", "3", "4"], options: [5ad92b, f732e8, b7a775, bef2dd, 6252ac, dd9821]}
  motivation-and-feedback-22: {type: ORDER, key: [a, b, c, d, e], options: [0f5dac, b203e1, 7c523d, "726256", 57b1b9]}
  motivation-and-feedback-23: {type: MC_MULTI, key: [a, b], options: [c89abc, 5e3f9c, 78fe60, ff9288, fe23a8, "518118"]}
  motivation-and-feedback-24: {type: CLOZE, key: [Anreiz, Motiv, Motivation], options: [5c59d0, 665c08, 0e06b8]}
  motivation-and-feedback-25: {type: CLOZE, key: [„Um sieben fehlten zehn Gedecke.“, „Ich bin dadurch in Hektik geraten.“, „Bitte melden Sie Engpässe früher.“], options: [9327b4, dcb576, 091e60]}
  motivation-and-feedback-26: {type: CLOZE, key: [öffentlicher Bereich, privater Bereich, blinder Fleck, öffentlicher Bereich], options: [6f804d, f5f158, 50cb3d, c57d7e]}
  leadership-01: {type: MC_SINGLE, key: [a], options: ["795154", "321247", 40aa68, "995979"]}
  leadership-02: {type: MC_MULTI, key: [a, b], options: [cd0402, 86a67f, "947632", 1f546a, 44c1b5, "883890"]}
  leadership-03: {type: MC_MULTI, key: [a, b, c], options: [eede88, 9f5733, 212c4a, 720f6f, 262db5, fe5624]}
  leadership-04: {type: MC_MULTI, key: [a, b], options: [55e327, 40e109, ff1f16, "877674", e67f19, 2f62e5]}
  leadership-05: {type: MC_SINGLE, key: [a], options: [e70749, b321f7, 93e1b2, c8ca39, bef223]}
  leadership-06: {type: MC_MULTI, key: [a, b], options: [5643d5, 0ac31b, d8d422, 6d02d6, 739eea, 6ff2c9]}
  leadership-07: {type: MC_MULTI, key: [a, b], options: [4b5914, cd0998, 45c65d, f4b350, 0d5062, 8bc843]}
  leadership-08: {type: NUMBERS, key: ["2", "5"], options: [ecae30, 44e360, b7ce39, cfa6cd, 6a3ae1, 07310e]}
  leadership-09: {type: MC_SINGLE, key: [a], options: [b26ed8, 1fa317, d00c29, f287d5]}
  leadership-10: {type: MC_MULTI, key: [a, b], options: [f14291, 8a8920, 2f4413, be356c, 6fd0bf, f3b1ab]}
  leadership-11: {type: MC_SINGLE, key: [a], options: [95df53, b97032, 5114fa, 0cf3bb, 419ff7]}
  leadership-12: {type: MC_MULTI, key: [a, b], options: [037d6f, "508641", 0807ae, 4d046d, b3162f, 288a1e]}
  leadership-13: {type: MC_MULTI, key: [a, b, c], options: [05fcb7, 802c14, 5f7b8d, a8bb52, 54e06f, 4d4834]}
  leadership-14: {type: MC_SINGLE, key: [a], options: [cbb095, 4a0e77, 2aaa2e, f28104, 52ecf4]}
  leadership-15: {type: MC_MULTI, key: [a, b], options: [10d15d, cca913, be594a, efd43f, 94ac4d, "864635"]}
  leadership-16: {type: CLOZE, key: [demokratisch, patriarchalisch, konsultativ], options: [598a30, aa2b45, 33362c]}
  leadership-17: {type: CLOZE, key: [Kongruenz, Akzeptanz, Empathie], options: [e86c5b, fe099a, 04214c]}
  leadership-18: {type: NUMBERS, key: ["1", "3", "4"], options: [df5be1, 777e95, e4cab5, e49168, c24aa9, b0ffb4]}
  leadership-19: {type: CLOZE, key: [persönliche Autorität, Fachautorität, vom Betrieb, keine Form der Autorität], options: [3eccb7, e76f0d, 467c48, 3b6717]}
  probation-01: {type: MC_MULTI, key: [a, b], options: [516ae1, 7eb7a6, 35dd8a, 9d841f, d07fdc, 7a2151]}
  probation-02: {type: MC_MULTI, key: [a, b], options: [8579d1, "609837", "748640", bc3692, 4844c1]}
  probation-03: {type: MC_SINGLE, key: [a], options: [3ccd09, 1dd0ea, 1754f4, "291454"]}
  probation-04: {type: MC_MULTI, key: [a, b], options: [af5282, 4b1966, 6f6755, b88753, 1f6ffa, 4b649c]}
  probation-05: {type: MC_SINGLE, key: [a], options: [fc748a, eeef4e, 1d56f0, da0412]}
  probation-06: {type: CLOZE, key: [Onboarding, Preboarding, Preboarding], options: [a33dff, a59002, 29c9c3]}
  probation-07: {type: MC_MULTI, key: [a, b], options: [f9a1e8, 8240a9, "074808", 19de82, da2327]}
  probation-08: {type: MC_SINGLE, key: [a], options: [fb14b4, 12213a, d8b45e, f98801, c5c499]}
  probation-09: {type: MC_MULTI, key: [a, b], options: [dced16, a79b68, 9ca6cb, "464393", 6afa34, 2485bc]}
  probation-10: {type: MC_MULTI, key: [a, b], options: [fa3453, 2b3ebc, 40a247, 38cce0, 4fb6e3, c468ca]}
  probation-11: {type: MC_MULTI, key: [a, b], options: [4d8652, f3d85f, 42ebd2, 8fcc81, 5ffdb7, fbe024]}
  probation-12: {type: MC_MULTI, key: [a, b], options: [0debb3, 9a19e6, f1b71b, e00480, c2d7f1, 96e175]}
  probation-13: {type: MC_SINGLE, key: [a], options: [4db971, 2ba370, 97d94c, af17a7, 8207e7]}
  probation-14: {type: MC_SINGLE, key: [a], options: [e2f3d0, 5d7319, 9c72b9, 981cb8]}
  probation-15: {type: MC_SINGLE, key: [a], options: [16e64d, 61f2d8, e9744a, a7dae6, b33505]}
  probation-16: {type: MC_MULTI, key: [a, b], options: [9582df, e9c975, d6d069, cc9772, 9f054f, fabe87]}
  probation-17: {type: MC_MULTI, key: [a, b, c], options: [4f0291, 6f8cd3, d82a9f, cfa1aa, f9e4a2, d49ddc]}
  probation-18: {type: MC_MULTI, key: [a, b], options: [f93533, 5893ea, 7c43b8, 62e714, 2eaae4]}
  probation-19: {type: NUMBERS, key: ["1", "4"], options: [4df325, af8cd2, 868c96, d44975, 722c6e, "993342"]}
  probation-20: {type: NUMBERS, key: ["2", "5", "6"], options: [a57f11, 3c2c3f, 217ba4, 8bcff5, dfc350, ac497f]}
  probation-21: {type: NUMBERS, key: ["1", "3", "5"], options: [1d9943, "922387", 7d78f4, "311484", 38a2cf, 4501c7]}
  probation-22: {type: CLOZE, key: [15. Dezember, 5. Oktober], options: [6769c6, 9c2968]}
  probation-23: {type: CLOZE, key: [sozial, kulturell, fachlich, kulturell], options: [82bd81, effd8b, 3f5dcb, 3c4382]}
  probation-24: {type: ORDER, key: [a, b, c, d, e], options: [a0c0f0, "530244", "389191", 7f20a3, "681985"]}
  learning-objectives-01: {type: MC_SINGLE, key: [a], options: [b616b8, a3f3f7, 3351d5, 69bcc0, "307102"]}
  learning-objectives-02: {type: MC_MULTI, key: [a, b], options: [54dc27, b80a35, 20cd06, b52f25, 8b1188, b065ab]}
  learning-objectives-03: {type: MC_SINGLE, key: [a], options: [dab956, "409800", 52c796, 7aa769, f672e2]}
  learning-objectives-04: {type: ORDER, key: [a, b, c, d], options: [ad98a4, 62c03f, 3d74ff, 4dff23]}
  learning-objectives-05: {type: NUMBERS, key: ["2", "5", "6"], options: [c7f71c, d945ef, d55fb1, befc78, 05bea7, 1a441c, 14d2f6]}
  learning-objectives-06: {type: MC_SINGLE, key: [a], options: [6ad2f4, 7da251, a00a63, 74ea56, 07bbb2]}
  learning-objectives-07: {type: MC_MULTI, key: [a, b], options: [4f8cbd, 2c44f8, 48ea6e, 7fc696, 87b875, ea0101]}
  learning-objectives-08: {type: MC_SINGLE, key: [a], options: [06253f, 5a846c, 18968e, 19bf4b, 4c22fb]}
  learning-objectives-09: {type: MC_MULTI, key: [a, b], options: [0b04ed, dda5cf, edd1f0, 52cd9a, dcaf2d, 544c1c]}
  learning-objectives-10: {type: MC_SINGLE, key: [a], options: [0193e1, 092f77, 98595d, 30d0da, ff17b3]}
  learning-objectives-11: {type: MC_MULTI, key: [a, b], options: [c7c328, b0bbac, 8c0a9d, bc348b, ce3192, 0a1f8b]}
  learning-objectives-12: {type: MC_MULTI, key: [a, b], options: [ee0a01, b3875f, a5fabf, f2e764, 03f48b, d2cc3c]}
  learning-objectives-13: {type: MC_SINGLE, key: [a], options: [6303ff, 4f40e9, 30e168, a83002, 0a386a]}
  learning-objectives-14: {type: MC_MULTI, key: [a, b], options: [b3de3e, 90a10e, 4f83cc, 890e25, 5da0b9, "741827"]}
  learning-objectives-15: {type: MC_MULTI, key: [a, b], options: ["694567", 378ea6, e6e725, d38ee4, c47752, da8c2a]}
  learning-objectives-16: {type: MC_MULTI, key: [a, b], options: [d1be74, 9ce2bd, ca9aa6, cac962, 6aa475, 76c7af]}
  learning-objectives-17: {type: MC_MULTI, key: [a, b], options: [7bcb0a, acc43c, 36466a, 8cce90, 37dbb6, 86fecf]}
  learning-objectives-18: {type: MC_MULTI, key: [a, b], options: [d38de8, 1f51ad, 3e2ca9, ac96cf, f19015, cba5a4]}
  learning-objectives-19: {type: NUMBERS, key: ["2", "5"], options: [39aaab, 422e62, 6061db, 6f5ca4, "676106", 6af2b1]}
  learning-objectives-20: {type: MC_MULTI, key: [a, b], options: [6a8c30, 0caee3, 5ff311, cb1582, b81416, "002676"]}
  learning-objectives-21: {type: MC_MULTI, key: [a, b], options: [d73ff6, 3fe57c, a99887, 7890e9, 6faa60, 1b0735]}
  learning-objectives-22: {type: MC_MULTI, key: [a, b], options: [6b6225, 2db9bf, 53d3f0, ff00ff, 5ac7e3, f22529]}
  learning-objectives-23: {type: MC_MULTI, key: [a, b], options: [edc9a1, c12a20, 36c163, fd683b, a2e8c6, 981a8f]}
  learning-objectives-24: {type: MC_SINGLE, key: [a], options: [ccebd3, 202e66, dae4bf, 31b103, c5f127]}
  learning-objectives-25: {type: MC_MULTI, key: [a, b, c], options: [cbf913, e9eb31, 7f7582, a98eda, 3b1292, 2a7630]}
  learning-objectives-26: {type: MC_SINGLE, key: [a], options: [4656b0, 7fd3b1, 04aabb, 57ce3e, "304562"]}
  learning-objectives-27: {type: CLOZE, key: [Groblernziel, Feinlernziel, Richtlernziel, Groblernziel], options: [4d0161, 9233c7, 6f9bd5, 491dab]}
  learning-objectives-28: {type: CLOZE, key: [Bedingung, Beurteilungsmaßstab, Endverhalten], options: [cb4237, fcb29d, bd938c]}
  learning-objectives-29: {type: CLOZE, key: [kognitiv, Reorganisation, Fachkompetenz], options: [f2ff83, "008177", 48eb63]}
  learning-objectives-30: {type: CLOZE, key: [Fähigkeit, Fertigkeit, Kenntnis, Handlungsfähigkeit], options: [1bb41b, e5f840, "034146", 019abe]}
  learning-objectives-31: {type: NUMBERS, key: ["3", "6"], options: [1ddb97, ccb5b8, 12db82, 15df02, b425aa, bff0f0]}
  learning-objectives-32: {type: NUMBERS, key: ["1", "3", "4"], options: [562ece, 27647e, dcaff4, fbd692, ca3926, 5fb5e5]}
  work-assignments-01: {type: MC_MULTI, key: [a, b], options: [7b7a72, 2c2369, 32c51f, 20bcea, bb33a5, 9c5280]}
  work-assignments-02: {type: MC_SINGLE, key: [a], options: [3fce22, 91820d, 81fac6, 69f974, e592a9]}
  work-assignments-03: {type: MC_MULTI, key: [a, b], options: [0c6001, 5a156f, c6b18a, 1c4536, 47ceca, 486d4b]}
  work-assignments-04: {type: MC_MULTI, key: [a, b], options: [80dbdc, eb42aa, 9d19ef, 8a5030, fbc6d6, 3ac92c]}
  work-assignments-05: {type: MC_MULTI, key: [a, b], options: [47e465, 6ab315, 54580e, 5970b4, 810fcc, 9de9f8]}
  work-assignments-06: {type: MC_MULTI, key: [a, b], options: [7874fe, 796ef0, cb3c10, ec3a3e, 9969f6, 3e50a9]}
  work-assignments-07: {type: NUMBERS, key: ["2", "4", "5"], options: [1fc367, 17df0b, "327857", 3aa47e, 2548e6, a9d058, 6e2119]}
  work-assignments-08: {type: MC_MULTI, key: [a, b], options: [2fa1b9, a6bf04, f5f420, c2816c, 5306e9, fbd179]}
  work-assignments-09: {type: MC_MULTI, key: [a, b], options: [9dd1a4, 2aa938, "847758", 0be013, 000c64, 3da6ff]}
  work-assignments-10: {type: MC_SINGLE, key: [a], options: [404c1c, 48921f, 857bf1, 606ddc, 1180d9]}
  work-assignments-11: {type: NUMBERS, key: ["1", "3", "5"], options: [9f689f, ba2133, f414ef, 3bdec6, "205126", cb3d98]}
  work-assignments-12: {type: MC_SINGLE, key: [a], options: [b9fd6f, 908ba0, b1010e, 193ef8, 03c306]}
  work-assignments-13: {type: MC_MULTI, key: [a, b], options: [c541bf, de7b17, e30f32, 648f08, 6ba7ea, ca6c7a]}
  work-assignments-14: {type: MC_MULTI, key: [a, b], options: [6d7ae4, 01d2bf, f4fd90, 0a241c, 783ce1, e174a5]}
  work-assignments-15: {type: MC_MULTI, key: [a, b], options: [55fad7, 0ffd2b, d70db7, bb0b9b, 74ac2e, 29150d]}
  work-assignments-16: {type: MC_MULTI, key: [a, b, c], options: [f05809, a6ca80, 9c559b, 80776b, 63d4a4, 873f18]}
  work-assignments-17: {type: MC_SINGLE, key: [a], options: [18f01e, b90f9b, a079ca, bce210, 7f3972]}
  work-assignments-18: {type: MC_MULTI, key: [a, b], options: [e2ba34, 6f7253, b8133b, 49f529, "413612", 1c9b43]}
  work-assignments-19: {type: MC_SINGLE, key: [a], options: [a9eb05, 02101c, 41cd22, 585cf8]}
  work-assignments-20: {type: MC_MULTI, key: [a, b], options: [a30789, 6fc48c, 2a3d00, 4cbba8, 1a4eca, b817b2]}
  work-assignments-21: {type: MC_SINGLE, key: [a], options: [541a45, 797bb7, 14d4fa, 5d1ba0, 5d954c]}
  work-assignments-22: {type: MC_MULTI, key: [a, b], options: [544f50, 5d7423, 26a038, e492b0, 59f6b4, 9076c6]}
  work-assignments-23: {type: CLOZE, key: ["560", Soziales gegen Ökonomie und Ökologie, Suffizienz], options: [523df5, 0d9221, 73dff7]}
  work-assignments-24: {type: CLOZE, key: [Do, Plan, Act, Plan], options: [4a038c, 35d567, 553dd9, 5c36ef]}
  work-assignments-25: {type: CLOZE, key: [Job-Enlargement, Job-Enrichment, Job-Rotation], options: [9652d0, 909d8d, 50e22c]}
  work-assignments-26: {type: NUMBERS, key: ["1", "3", "6"], options: [d05edc, d772c5, 4f6e0f, 20b277, ba2e15, "426628"]}
  trainer-led-methods-01: {type: MC_MULTI, key: [a, b, c], options: [96a204, da096c, "767926", c82fa6, 5deeff, a7d1bc]}
  trainer-led-methods-02: {type: MC_SINGLE, key: [a], options: [3c0c86, "441680", d1988e, 7a3d4d]}
  trainer-led-methods-03: {type: MC_SINGLE, key: [a], options: [0a5ae9, 65a76c, 654a7a, c1808e, e601d6]}
  trainer-led-methods-04: {type: MC_MULTI, key: [a, b], options: [c300e8, 47c31b, 93bf59, 6c182f, e49584, "703629"]}
  trainer-led-methods-05: {type: ORDER, key: [a, b, c, d, e], options: [97c85c, 6fd448, 5f1dbe, d85534, b8019a]}
  trainer-led-methods-06: {type: MC_MULTI, key: [a, b], options: [ea8390, 7a49dc, 09fa0f, 61fc59, 838ab7, b10d3d]}
  trainer-led-methods-07: {type: NUMBERS, key: ["2", "5", "6"], options: [e20657, b7aa90, b436a6, b5b167, fb88aa, 15a248, 5ffa02]}
  trainer-led-methods-08: {type: CLOZE, key: [Kernpunkt, Begründung, Lernabschnitt, Kernpunkt], options: [ba344b, 25d3e4, dbf227, e18e79]}
  trainer-led-methods-09: {type: MC_SINGLE, key: [a], options: [7bdaf1, e5c700, b2369b, 9f5139]}
  trainer-led-methods-10: {type: MC_MULTI, key: [a, b], options: [9dc8d9, 153fc8, cb6d8c, 72b505, 47fa98, 90f894]}
  trainer-led-methods-11: {type: MC_SINGLE, key: [a], options: [9db11f, 0b108a, b85b95, 693f63, 7eac48]}
  trainer-led-methods-12: {type: MC_MULTI, key: [a, b], options: [f0ec92, 11088e, d53bc0, fc45f1, 98900b, 3750ef]}
  trainer-led-methods-13: {type: NUMBERS, key: ["1", "3", "4"], options: [efab0f, 047e99, 6c52ad, 0607da, 53e377, 8dfcf9]}
  trainer-led-methods-14: {type: MC_MULTI, key: [a, b], options: [d240ed, 1aeaed, d8507c, 2f06f1, 467b9f, 5c47b2]}
  trainer-led-methods-15: {type: MC_SINGLE, key: [a], options: ["162447", 2106cd, d81e94, 1080ae, 11f2ae]}
  trainer-led-methods-17: {type: MC_SINGLE, key: [a], options: [560ce9, c4cec1, 71211f, dbe8df, b5957c]}
  trainer-led-methods-18: {type: CLOZE, key: [Vier-Stufen-Methode, Lehrgespräch, Demonstration, Vier-Stufen-Methode], options: [d9f0a5, c4b790, d23cc3, e04de1]}
  trainer-led-methods-19: {type: MC_MULTI, key: [a, b], options: [b4d523, 7b98c9, 6c986d, 55afcd, 21a90f, 5f054f]}
  trainer-led-methods-20: {type: MC_MULTI, key: [a, b], options: [e81e71, 34abcb, dee788, bbc566, c35b5a, 9732b8]}
  trainer-led-methods-21: {type: MC_MULTI, key: [a, b], options: [98f455, a544c6, 1358d8, 1b4e64, 9325ec, a546a5]}
  trainer-led-methods-22: {type: MC_MULTI, key: [a, b], options: [1e25e9, 5fe02d, 8d0b0e, 94d3f9, "010506", 7d927d]}
  trainer-led-methods-23: {type: CLOZE, key: [geschlossene Frage, Alternativfrage, offene Frage, geschlossene Frage], options: [0999af, 944a83, 603cf5, 8030c8]}
  trainer-led-methods-24: {type: NUMBERS, key: ["1", "4", "6"], options: [38e8e3, f34e8f, c94d40, 9760f8, 46936a, 8440ef]}
  trainer-led-methods-25: {type: MC_MULTI, key: [a, b], options: [a49a48, bf2ca3, 1efea8, "916443", b4321b, 6cb33f]}
  trainer-led-methods-26: {type: MC_SINGLE, key: [a], options: [1a87cb, 4e2280, 0c2729, 6f2147, f33fd4]}
  trainer-led-methods-27: {type: CLOZE, key: [erarbeitend, Arbeit im Plenum, induktiv], options: [8b8e0c, 43c1f3, 0c4d01]}
  trainer-led-methods-28: {type: MC_MULTI, key: [a, b], options: [ee45ba, 2ff2cf, bd2f26, 4d52b4, 86b62a, b4d450]}
  trainer-led-methods-29: {type: NUMBERS, key: ["2", "5"], options: [838d9c, 0b4d1c, dd3a26, 130d55, 0c51fe, 9f61c1]}
  trainer-led-methods-30: {type: MC_SINGLE, key: [a], options: [ce551c, b82b15, 4f210d, a34d83, d2a87e]}
  learner-led-methods-01: {type: ORDER, key: [a, b, c, d, e, f], options: [34ff19, b915c2, 32614a, 0fe1d6, f629ef, 34cc82]}
  learner-led-methods-02: {type: MC_MULTI, key: [a, b], options: [80a44b, e2097d, 6ff00b, 05ceb7, "133241", 1d565e]}
  learner-led-methods-03: {type: CLOZE, key: [Leitsatz, Arbeitsplan, Kontrollbogen], options: ["825535", 24c30a, 18ff67]}
  learner-led-methods-04: {type: MC_SINGLE, key: [a], options: [4656c4, 97ea2d, "811185", b3c201, 23a99e]}
  learner-led-methods-05: {type: MC_SINGLE, key: [a], options: [6b7476, "010004", 97728a, 7ed5df, d8ee84]}
  learner-led-methods-06: {type: MC_MULTI, key: [a, b, f], options: [5fcb0c, 857e84, "276839", 860cc2, 6308b2, 631dfc]}
  learner-led-methods-07: {type: MC_MULTI, key: [a, b], options: [915fb1, 98fa53, "882333", 70dd9b, 8bccb9, d2e995]}
  learner-led-methods-08: {type: NUMBERS, key: ["2", "3", "7"], options: [9e323f, cd121b, c992c8, 67e63c, 5f0fba, 8a2b2f, 7433d4]}
  learner-led-methods-09: {type: MC_MULTI, key: [a, b], options: [29ffad, f14152, fc95e4, 3af000, a1a672, 9ea6c0]}
  learner-led-methods-10: {type: MC_SINGLE, key: [a], options: [3e1410, d30ec3, "859536", 243bcb, 2b633b]}
  learner-led-methods-11: {type: MC_MULTI, key: [a, b], options: [2d9741, 6268a1, b6f6fe, 4262be, afcfca, "715627"]}
  learner-led-methods-12: {type: NUMBERS, key: ["1", "3", "4"], options: ["088730", 122a57, 1b912f, 5917e1, 6544ad, 8a72e5]}
  learner-led-methods-13: {type: CLOZE, key: [Fallmethode, Erkundung, Leittextmethode, Projektmethode], options: [c824df, 6dea8f, 8d92b8, c47f99]}
  learner-led-methods-14: {type: MC_MULTI, key: [a, b], options: [fd436a, e386f1, dbc45c, 8d6361, a4c357, 25c515]}
  learner-led-methods-15: {type: MC_MULTI, key: [a, b], options: [cecf60, "725028", 366eb1, 2eaeff, ccb354, f5c680]}
  learner-led-methods-16: {type: MC_MULTI, key: [a, b], options: [cb876c, 0c00a3, "152477", 8f1f97, 09d0cb, 2b9f21]}
  learner-led-methods-17: {type: MC_MULTI, key: [a, b], options: [1817d6, e8c00f, 5a7e71, f63c70, d20744, a13b19]}
  learner-led-methods-18: {type: MC_MULTI, key: [a, b], options: [5abb95, 7f93ea, bf1406, 8ae257, e98c29, 12e22d]}
  learner-led-methods-19: {type: MC_SINGLE, key: [a], options: [6de966, fd9fa0, de25a0, ec9e26, 6288e0]}
  learner-led-methods-20: {type: MC_MULTI, key: [a, b], options: [95d813, ffc021, 1ea3d9, bf691d, eb1fec, f436cb]}
  learner-led-methods-21: {type: MC_SINGLE, key: [a], options: [a403b0, f9a8ae, 4cc2a5, 79680e]}
  learner-led-methods-22: {type: MC_MULTI, key: [a, b], options: [f297da, a5019c, 516f57, 68da66, "890121", 6e7c2e]}
  learner-led-methods-23: {type: ORDER, key: [a, b, c, d, e], options: [9993dd, fc35f8, a5d097, 09be28, 7bac32]}
  learner-led-methods-24: {type: CLOZE, key: [Einpunktabfrage, Kartenabfrage, Mehrpunktabfrage, Blitzlicht], options: [df91d9, f42a59, ee6fb3, 6f3b0e]}
  learner-led-methods-25: {type: MC_MULTI, key: [a, b], options: [74e9c5, f4389e, "673560", c4f543, "786422", 03eb18]}
  learner-led-methods-26: {type: MC_MULTI, key: [a, b], options: [4cedf4, f46695, "252927", 9a1daa, fbc61e, f82e8b]}
  learner-led-methods-27: {type: ORDER, key: [a, b, c, d, e], options: [4a9526, 28b95b, 6ab32a, 0ac7b8, 777a11]}
  learner-led-methods-28: {type: MC_MULTI, key: [a, b], options: [3a19f5, "570087", a8716d, b0e7cb, 583fe8, a394dd]}
  learner-led-methods-29: {type: NUMBERS, key: ["2", "5"], options: [c20e4d, e2fc87, 13cf78, 618d5b, 3afb91, 499c11]}
  learner-led-methods-30: {type: MC_SINGLE, key: [a], options: ["639081", f53a32, 4d0ccf, 4116b6]}
  learner-led-methods-31: {type: MC_SINGLE, key: [a], options: [5fbfb1, 6969c2, "456272", 71eb09]}
  learner-led-methods-32: {type: CLOZE, key: [Retrospektive, Review, Stand-up], options: [42357f, f3c64e, ea8a7d]}
  training-media-01: {type: MC_SINGLE, key: [a], options: [8d6717, f3eb93, 069f64, "603350", 1d21bd]}
  training-media-02: {type: MC_MULTI, key: [a, b], options: [5c4238, 164da3, ef1412, 4e06d2, a03c70, 8b85f0]}
  training-media-03: {type: CLOZE, key: [Lehrmittel, Arbeitsmittel, Lernmittel, Werkstoffe und Fachliteratur], options: [cb6a6e, 7617e2, 16a9b2, c8d060]}
  training-media-04: {type: MC_MULTI, key: [a, b], options: [61604a, f9ce7d, a3a9af, bce61d, b73e30, cd004a]}
  training-media-05: {type: CLOZE, key: [Mediennutzung, Medienkritik, Medienkunde, Mediengestaltung], options: [e20265, 9c52c4, 6e64f0, 49023a]}
  training-media-06: {type: MC_MULTI, key: [a, b], options: [46e0a1, "473729", 1d2674, d6f74e, 403bd5, 9d72fc]}
  training-media-07: {type: MC_SINGLE, key: [a], options: [e6a3a5, e9dcca, b63f4d, 434eb2, 58b808]}
  training-media-08: {type: MC_MULTI, key: [a, b], options: [9d166f, f21fa7, f6c368, 397ed4, 3ad36a, 3bc103]}
  training-media-09: {type: NUMBERS, key: ["1", "3", "5"], options: [71f135, "541045", 938cd7, "019461", bdbb73, e3f0ca]}
  training-media-10: {type: NUMBERS, key: ["2", "4"], options: [0fe6b8, 31e452, 706df3, f2cd6c, "503858"]}
  training-media-11: {type: MC_MULTI, key: [a, b], options: [3fc217, 64bf6e, b79dd2, ba75e0, 07d8e3, "344163"]}
  training-media-12: {type: MC_MULTI, key: [a, b], options: [dfc88a, 652c68, 60fec2, 76eea3, 6f6c84, 8d723e]}
  training-media-13: {type: MC_SINGLE, key: [a], options: [602f35, 6cc706, c8c82e, 491b4f, 89f314]}
  training-media-14: {type: MC_MULTI, key: [a, b, f], options: [8a183d, 03b535, b7d18c, d2183a, cbe027, 1479ee]}
  training-media-15: {type: MC_MULTI, key: [a, b], options: [df9eb1, f458ca, 7f2dca, 6c881e, 167af2, b0c849]}
  training-media-16: {type: MC_SINGLE, key: [a], options: [a84bef, 4e3037, 5b4929, f29864, 97dce3]}
  training-media-17: {type: MC_MULTI, key: [a, b], options: [db2eeb, 0b1475, 7b1d85, 3979f2, 0a2f02, a874ba]}
  training-media-18: {type: MC_MULTI, key: [a, b], options: [e21d68, 355f2e, 08e795, 7bd24a, 64ec56, 29eb45]}
  training-media-19: {type: MC_MULTI, key: [a, b], options: [4dcc94, 9392d3, 5ed7e1, "453709", 809e2b]}
  training-media-20: {type: MC_MULTI, key: [a, b], options: [3b40e9, d9e5e4, "548414", 4c8311, 32a364, 68c633]}
  training-media-21: {type: MC_MULTI, key: [a, b], options: [3f18ed, 0c74e1, 9591eb, bbf3e6, c3e2f9, 703dda]}
  training-media-22: {type: MC_SINGLE, key: [a], options: [798e81, e7e32a, 3fc60b, a79623]}
  learning-difficulties-01: {type: MC_MULTI, key: [a, b, c], options: [d4212c, 8e2554, 4c6cda, 8ca397, e28538, "945584"]}
  learning-difficulties-02: {type: MC_SINGLE, key: [a], options: [de16b6, 8284de, bbc06b, 7a83a7, b4213e]}
  learning-difficulties-03: {type: NUMBERS, key: ["2", "3", "6"], options: [cfc266, "796038", e1b158, 320ff2, 2b9d6c, eac8b0]}
  learning-difficulties-04: {type: NUMBERS, key: ["1", "4", "5"], options: [13e0bf, 83c490, 320eef, dd821d, d96d0e, 1bf482]}
  learning-difficulties-05: {type: MC_SINGLE, key: [a], options: [129d76, fab982, b60e6d, 00e9ab, cbd763]}
  learning-difficulties-06: {type: MC_MULTI, key: [a, b], options: [37380f, 58065e, b6ae54, f7613c, 13f9c6, 347aed]}
  learning-difficulties-07: {type: MC_MULTI, key: [a, b], options: [d0f68d, f72b56, a113c0, c4d248, a8b53a, a83eb4]}
  learning-difficulties-08: {type: MC_SINGLE, key: [a], options: [cb4cbc, fb5a1c, ac37ff, e336bd, 11d164]}
  learning-difficulties-09: {type: MC_MULTI, key: [a, b], options: [5a77cc, 679cab, 24952c, f005ca, 7f346d]}
  learning-difficulties-10: {type: MC_SINGLE, key: [a], options: [5fdb09, fb585b, fd6a6e, c07fe2, 3d3b1b]}
  learning-difficulties-11: {type: MC_MULTI, key: [a, b, f], options: [9d6d41, 68782d, "492112", ea7d38, ceb9b7, b16db3]}
  learning-difficulties-12: {type: MC_MULTI, key: [a, b], options: [d67f55, e43fb9, 72a62b, 30a4f5, 2bda4a, 1bd564]}
  learning-difficulties-13: {type: CLOZE, key: [Rationalisierung, Regression, Kompensation], options: [6765c4, 884d23, a56ce4]}
  learning-difficulties-14: {type: CLOZE, key: [retroaktive Hemmung, affektive Hemmung, proaktive Hemmung], options: [7f922a, 7b7719, a17395]}
  learning-difficulties-15: {type: MC_SINGLE, key: [a], options: [11272b, 46b7a6, "114209", 355b37, "899609"]}
  learning-difficulties-16: {type: CLOZE, key: [Agentur für Arbeit, Senior Expert Service, Kammer], options: [80c39b, c35aad, 829b98]}
  learning-difficulties-17: {type: MC_MULTI, key: [a, b], options: [de0c6f, f699ed, cf16c6, 23227b, 9cdcf9, dc030e]}
  learning-difficulties-18: {type: MC_MULTI, key: [a, b], options: [bd62a7, 76ef06, 8cae01, 5bfcab, b700a3, 26a316]}
  learning-difficulties-19: {type: MC_MULTI, key: [a, b], options: ["518883", 820f24, eda036, 84e9bb, 46f5cb, 1bb9d8]}
  learning-difficulties-20: {type: MC_SINGLE, key: [a], options: [e46a48, 8f2a6d, 79fb3a, a89955]}
  learning-difficulties-21: {type: MC_SINGLE, key: [a], options: [ba88c3, 7e5fce, 0f3295, 41cc34]}
  learning-difficulties-22: {type: MC_MULTI, key: [a, b], options: [467f24, e17ad8, 361f76, 2274b6, a94874, ec3f94]}
  learning-difficulties-23: {type: NUMBERS, key: ["2", "3", "5"], options: [62bac5, 61663b, fc1eb0, "620151", a7d4ed, 5de16a]}
  learning-difficulties-24: {type: MC_MULTI, key: [a, b, f], options: [d2d2d3, 8d9d6a, 59035c, ee272f, 7c5aca, 5790b7]}
  learning-difficulties-25: {type: MC_MULTI, key: [a, b, f], options: ["154855", b202e8, 0c87ea, 58060b, 669f5f, 202c95]}
  learning-difficulties-26: {type: MC_MULTI, key: [a, b], options: [f6a981, 19fdc3, 897c94, 45a84c, b8aed3, 6bf186]}
  learning-difficulties-27: {type: MC_MULTI, key: [a, b], options: [cf7a5e, c85fd2, 8b1eda, 43ac5b, 45de02, 2689d3]}
  learning-difficulties-28: {type: MC_MULTI, key: [a, b], options: [1d5007, b4091f, f80bb1, eaf212, 0735f3, "939388"]}
  high-achievers-01: {type: MC_MULTI, key: [a, b], options: [5fab04, 1d281f, 86f6c0, 0b34ea, 38d85f, 14714b]}
  high-achievers-02: {type: MC_MULTI, key: [a, b], options: [71c10f, bf0180, e66443, 06463c, 1bf46f, e74bc6]}
  high-achievers-03: {type: MC_MULTI, key: [a, b], options: [c9097f, 985a0b, 4446dd, 79bdc4, "948811", b28ed3]}
  high-achievers-04: {type: MC_SINGLE, key: [a], options: [88c728, 7935bc, f3d79c, 2cee89, a46616]}
  high-achievers-05: {type: MC_MULTI, key: [a, b], options: [aced8f, 78b0b3, 56b17c, 20ffe1, 98eaa5]}
  high-achievers-06: {type: NUMBERS, key: ["2", "4"], options: [6f9599, cb813e, daba74, 601c18, 080fb4, 59c447]}
  high-achievers-07: {type: NUMBERS, key: ["1", "4"], options: [8002a1, 6fb3c0, 7cbdf3, 4e23be, 5b2b2e, d32d10]}
  high-achievers-08: {type: MC_SINGLE, key: [a], options: [3bd923, "111775", ff7633, 7d27a5, 726c94]}
  high-achievers-09: {type: CLOZE, key: [ausbildungsintegrierendes Studium, KMK-Zertifikat, Europass Mobilität], options: [fe2163, a74bf4, "733600"]}
  high-achievers-10: {type: MC_MULTI, key: [a, b], options: [aa768c, ce7aae, b48b44, 19d6de, 33c865, a0617b]}
  high-achievers-11: {type: MC_MULTI, key: [a, b], options: ["088660", e80080, 59fc79, 9164bd, 79924e]}
  high-achievers-12: {type: MC_MULTI, key: [a, b, f], options: [8bdd89, af067c, de30f3, 4e9ab4, 0b0e91, 8a8d39]}
  high-achievers-13: {type: MC_MULTI, key: [a, b], options: [d2d517, 83c69f, 0292cc, ccb21e, f6efa7, 0f33c6]}
  high-achievers-14: {type: MC_MULTI, key: [a, b], options: [91aded, 9a9261, 21d237, bdfb3b, 3fb2f2, d70bfd]}
  high-achievers-15: {type: MC_SINGLE, key: [a], options: [8a2358, 94953d, 6575be, e89821, 3fd619]}
  high-achievers-16: {type: CLOZE, key: [der 31. Januar, der 31. Juli, "2"], options: [a39933, cd3439, 2f10f2]}
  high-achievers-17: {type: MC_MULTI, key: [a, b], options: [14c419, b2eab2, d7ab86, 7be972, 2f4064, 0ba3ee]}
  high-achievers-18: {type: MC_SINGLE, key: [a], options: [b223f9, a60860, ae5c69, e67540, 211f40]}
  personal-development-01: {type: MC_MULTI, key: [a, b], options: [83bf03, 2b0af0, 9935ef, be69fd, bc7e9c, 7d875e]}
  personal-development-02: {type: MC_MULTI, key: [a, b], options: [35e485, 0c9434, d33728, ac5dac, 3cf970, 21ac67]}
  personal-development-03: {type: MC_MULTI, key: [a, b], options: [3cca44, a829e6, 0b7a86, c8fa89, f8972e, 607f37]}
  personal-development-04: {type: NUMBERS, key: ["1", "5", "6"], options: [381df6, c57e2f, 94bcdc, ce55e0, 3a96f3, 627e65]}
  personal-development-05: {type: MC_MULTI, key: [a, b, c], options: [7363c1, 5a4d98, 2ad752, bcc941, 9c008d, 1013b9]}
  personal-development-06: {type: MC_SINGLE, key: [a], options: [759cf9, c703dc, 5f2d63, 8fc391, 109e0a]}
  personal-development-07: {type: MC_SINGLE, key: [a], options: ["430858", 0dbfd4, 75cd8a, fb835b, b53d13]}
  personal-development-08: {type: MC_SINGLE, key: [a], options: [02cecc, f516d5, a10a3b, 277f3b]}
  personal-development-09: {type: MC_MULTI, key: [a, b], options: [a7d166, bef88d, 9161c3, 5fb4b9, 177b55, a88a87]}
  personal-development-10: {type: CLOZE, key: [Beta, Omega, Gamma], options: [c7d253, 98c4e5, 074cdd]}
  personal-development-11: {type: NUMBERS, key: ["2", "3"], options: [9d265e, a9cc8f, 27474f, b7579b, 6c571d, b740bf]}
  personal-development-12: {type: MC_SINGLE, key: [a], options: [c33038, 5212ba, d996a3, 7716e7, "630060"]}
  personal-development-13: {type: MC_MULTI, key: [a, b], options: [7da5c0, bcc0d7, 53ab16, a497e5, b11d23, 596f18]}
  personal-development-14: {type: MC_SINGLE, key: [a], options: [1a4de2, "772131", f2c2bb, f5daf2]}
  personal-development-15: {type: NUMBERS, key: ["2", "6"], options: [c2b857, bff734, e804ad, e6c85b, eda0b3, a1cfe0]}
  personal-development-16: {type: MC_MULTI, key: [a, b], options: [15005c, aa67d3, "529426", 6f45cb, b6c96d, bf2d5b]}
  personal-development-17: {type: MC_MULTI, key: [a, b], options: [c391a2, 2d3ff5, 067b96, dab65b, c934d9, e141fc]}
  personal-development-18: {type: MC_MULTI, key: [a, b], options: [8852e6, c34795, d1d88c, b3d81d, 7c6152, 7f7fa0]}
  personal-development-19: {type: ORDER, key: [a, b, c, d, e], options: ["865029", a0bde1, 9a4949, 74b878, 8e12c7]}
  personal-development-20: {type: CLOZE, key: [autogen, endogen, Pessimismus], options: [1670d8, 0f0776, b67cab]}
  communication-and-conflict-01: {type: CLOZE, key: [Beziehung, Sachinhalt, Selbstkundgabe, Appell], options: ["802144", 8752e3, e44eec, b74386]}
  communication-and-conflict-02: {type: MC_MULTI, key: [a, b], options: [ed985e, 94ed7d, 6cbb41, d15392, ab26f7, 42ef78]}
  communication-and-conflict-03: {type: MC_MULTI, key: [a, b], options: [e85f55, 799e6d, 65320a, 89761a, bb9230, b05712]}
  communication-and-conflict-04: {type: MC_SINGLE, key: [a], options: [1fd905, 23f508, 4b0074, 0a0aab, "744027"]}
  communication-and-conflict-05: {type: MC_MULTI, key: [a, b], options: [e87cdd, 8130b8, 05ec82, "563616", 8122bc, d74a8e]}
  communication-and-conflict-06: {type: MC_MULTI, key: [a, b], options: [9cd0f5, 6b42f6, 2b4ee7, 4d3764, 45ece0, 3ef6e9]}
  communication-and-conflict-07: {type: MC_SINGLE, key: [a], options: ["515066", a54cb8, 5fc037, baa821, b9e29e]}
  communication-and-conflict-08: {type: MC_SINGLE, key: [a], options: [75b277, a46c50, f2ff1c, be9f0d, d98677]}
  communication-and-conflict-09: {type: CLOZE, key: [Beurteilungskonflikt, Verteilungskonflikt, Zielkonflikt], options: [48ad6d, e60074, 6a1b2b]}
  communication-and-conflict-10: {type: MC_SINGLE, key: [a], options: [d737d7, 7bf87c, d5658e, 36a562, 2a550d]}
  communication-and-conflict-11: {type: ORDER, key: [a, b, c, d, e, f], options: ["404635", e842f4, f29cf4, 6e727c, 4f67de, 47e284]}
  communication-and-conflict-12: {type: MC_SINGLE, key: [a], options: [a25814, 54567a, 3d8b2b, 7b4425, 4eb52d]}
  communication-and-conflict-13: {type: MC_MULTI, key: [a, b], options: [beeb9a, b492c9, 3d83fd, 3843a6, 2cb9d2, 2fa125]}
  communication-and-conflict-14: {type: NUMBERS, key: ["2", "5"], options: [c86932, aa9a3f, 744a3b, 232be3, 204b7a, 382fff]}
  communication-and-conflict-15: {type: MC_MULTI, key: [a, b], options: [8f40a2, 44f967, 627e09, aeb906, ad91a6, e4377f]}
  communication-and-conflict-16: {type: MC_MULTI, key: [a, b, c], options: [5bbff2, "771035", 20ad10, d84c87, bbe797, f875ab]}
  communication-and-conflict-17: {type: MC_MULTI, key: [a, b], options: [48bd45, e20224, cb3e79, 2760c2, cb9b40, 6fd2aa]}
  communication-and-conflict-18: {type: MC_SINGLE, key: [a], options: [54a4b5, 6748ca, 44fc39, e931f2, f01741]}
  communication-and-conflict-19: {type: MC_MULTI, key: [a, b], options: [1720c9, 040d0b, 16ea6e, 3614d9, 9d770b, a3be2f]}
  communication-and-conflict-20: {type: CLOZE, key: [beide Seiten anerkennen, "16", "23"], options: [c1514c, e881ec, 26ccf3]}
  communication-and-conflict-21: {type: MC_MULTI, key: [a, b, c], options: [0d8055, 6c5c52, 09bb79, 7715df, 58ec1f, 98587b]}
  communication-and-conflict-22: {type: NUMBERS, key: ["1", "3"], options: [7b202f, ad63ea, 22b7df, 2d9348, d8f97b, 3b78fb]}
  communication-and-conflict-23: {type: MC_MULTI, key: [a, b], options: [be4d69, 8d1fc3, 834d34, b5e28d, 401d08, 6d7566]}
  communication-and-conflict-24: {type: MC_SINGLE, key: [a], options: [47deb7, 0e8f9c, 1f7975, cadf00, 3c2945]}
  communication-and-conflict-25: {type: NUMBERS, key: ["2", "3", "5"], options: [fdd5b3, bf3def, 1c19ad, 08a2a9, 04143b, 5780f4]}
  communication-and-conflict-26: {type: ORDER, key: [a, b, c, d], options: [6ec380, 0cb046, df0cd6, 6dac42]}
  communication-and-conflict-27: {type: MC_MULTI, key: [a, b], options: [dcefb4, 6d230e, 7afdda, d9d0a2, "319327", a4a33c]}
  communication-and-conflict-28: {type: ORDER, key: [a, b, c, d, e, f], options: [0ad628, cc384f, 0b68b2, fd94f6, f76ded, db56c0]}
  warning-and-termination-01: {type: NUMBERS, key: ["2", "4", "6"], options: [dd5e18, a7043a, 446d62, 20cc4e, 609c94, 1cf977]}
  warning-and-termination-02: {type: MC_MULTI, key: [a, b], options: [c2400f, 83674f, 09d7bb, 14e84b, 99c84b, 2c0feb]}
  warning-and-termination-03: {type: MC_SINGLE, key: [a], options: [e72168, 5bd13f, 6284d8, e943d6]}
  warning-and-termination-04: {type: MC_MULTI, key: [a, b], options: [9c34e5, c386a2, 114e06, c73068, d27928, ea9324]}
  warning-and-termination-05: {type: MC_MULTI, key: [a, b], options: [d2669c, 1b85b3, 155b15, 7cf61c, 3c128d, 275e12]}
  warning-and-termination-06: {type: MC_SINGLE, key: [a], options: [2181b9, b2a555, d7f177, "289116"]}
  warning-and-termination-07: {type: MC_SINGLE, key: [a], options: [a39e25, a34e43, "484229", d40035, 91e91e]}
  warning-and-termination-08: {type: MC_MULTI, key: [a, b], options: [6334c0, 47285e, 63042f, 9fa5b6, 23797f, 14ef8d]}
  warning-and-termination-09: {type: CLOZE, key: [2. Juni, muss sie im Schreiben nennen], options: [d4effd, 8fcfcc]}
  warning-and-termination-10: {type: MC_MULTI, key: [a, b, c], options: [d00cfe, 6b396d, "468234", "130105", b1da25, 06306e]}
  warning-and-termination-11: {type: MC_MULTI, key: [a, b], options: [a23175, f17107, acfc2b, 2e1e39, "985362", d87052]}
  warning-and-termination-12: {type: MC_MULTI, key: [a, b], options: [ff522f, d287ca, 3d75cc, d498a9, eacb66, ac979b]}
  warning-and-termination-13: {type: MC_SINGLE, key: [a], options: [da2bc5, aaafc5, c1f4b6, d1aa6e, b2082b]}
  warning-and-termination-14: {type: MC_MULTI, key: [a, b], options: [c42262, fa8302, bcb431, 6af058, "293881", 67895d]}
  warning-and-termination-15: {type: CLOZE, key: [die Warnfunktion, die Beweisfunktion, keine], options: [47e4d0, 632e09, c2f4b7]}
  warning-and-termination-16: {type: MC_SINGLE, key: [a], options: [d98d3e, 24876f, b9a3fa, f06b46, 8b5759]}
  warning-and-termination-17: {type: NUMBERS, key: ["1", "3", "5"], options: [18d1c7, 6f8427, 12a698, 61a002, "984590", 4aecec]}
  warning-and-termination-18: {type: ORDER, key: [a, b, c, d, e, f], options: [daba19, 47e74a, a636b2, ccc898, da7bc1, 8855e0]}
  assessment-01: {type: MC_MULTI, key: [a, b], options: [9bf718, e91c4f, 8d1995, 6220f3, 37cc4c, d811d7]}
  assessment-02: {type: MC_SINGLE, key: [a], options: ["874901", 73d0e5, f23fa4, 8ac3a7]}
  assessment-03: {type: MC_MULTI, key: [a, b], options: ["587116", ab8479, "517596", faaba9, "347298", d7a765]}
  assessment-04: {type: NUMBERS, key: ["2", "4", "5"], options: [713ba0, 0ae3cc, "986041", a9e6dd, 3087d1, aa52d3]}
  assessment-05: {type: MC_MULTI, key: [a, b], options: [4a9985, ae97d0, b40347, efacbb, 6da812, 212f23]}
  assessment-06: {type: MC_SINGLE, key: [a], options: [bacc86, aef725, 47755c, a9ed4d, 6c8fe6]}
  assessment-07: {type: MC_MULTI, key: [a, b, d], options: [2dd259, 1c2084, 38a685, 60518f, b93bff, 1a811d]}
  assessment-08: {type: MC_MULTI, key: [a, b], options: ["752323", "931159", 9adfb8, 62eb2f, 9891a9, 76782f]}
  assessment-09: {type: MC_SINGLE, key: [a], options: [535aa1, fac618, a63748, 7889a7, f78c83]}
  assessment-10: {type: MC_MULTI, key: [a, b, c], options: [93ef67, 4ed766, cb40c7, 1d0bc5, d32ab7, "330623"]}
  assessment-11: {type: CLOZE, key: [sachlich, sozial, individuell, sachlich], options: [9d9a67, acbcc8, e0b621, bbab34]}
  assessment-12: {type: MC_MULTI, key: [a, b], options: ["155131", f6c0c8, ff68d7, 18943c, 34c22d, b96962]}
  assessment-13: {type: CLOZE, key: ["80", befriedigend], options: [b4b15c, ffe97b]}
  assessment-14: {type: NUMBERS, key: ["1", "4", "6"], options: [1ee318, 0c7e72, efd2db, a0f401, 3af4ef, b0af26]}
  assessment-15: {type: MC_MULTI, key: [a, b], options: [a937bb, 1bfd57, dafb61, b6c265, c99102, cb052f]}
  assessment-16: {type: MC_MULTI, key: [a, b], options: [0fed91, 3bb39d, 2888a3, 71e602, 3bdc88, ecd43e]}
  assessment-17: {type: MC_SINGLE, key: [a], options: [dbd186, abb5bb, 256bd2, 9b9bc6, 98d16c]}
  assessment-18: {type: MC_MULTI, key: [a, b], options: [a7acda, c20a54, b272c1, 8c9a76, de2ea5, 9a37be]}
  assessment-19: {type: CLOZE, key: [Halo-Effekt, Nikolaus-Effekt, Kontrastfehler, Klebeeffekt], options: [e28f7f, 5fc197, 288c08, 73ad86]}
  assessment-20: {type: MC_MULTI, key: [a, b], options: [936dce, 76c7e6, 390bd0, a992ea, baef62, 4041b2]}
  assessment-21: {type: NUMBERS, key: ["2", "5"], options: [1738e6, 21d42a, 1304f8, b5471c, a10117, 2ccd64]}
  assessment-22: {type: MC_MULTI, key: [a, b], options: [6e7755, dcc174, a2cbbf, b3984b, fed513, fbf44c]}
  assessment-23: {type: MC_SINGLE, key: [a], options: [5c261d, cd242e, c569a4, 8926a0, a5116b]}
  assessment-24: {type: MC_SINGLE, key: [a], options: [4e7bc8, 61526f, 15aa9e, "337955"]}
  assessment-25: {type: MC_MULTI, key: [a, b, f], options: [70f7d4, f07fcf, "797978", 9ae809, 99f8d9, "110581"]}
  assessment-26: {type: MC_SINGLE, key: [a], options: [95f885, 4492f1, 48d6d9, 3fdccb, dae6e5]}
  assessment-27: {type: CLOZE, key: [vier, verstärkt, abgeschwächt], options: [a1b003, f5bddf, 7133de]}
  assessment-28: {type: CLOZE, key: [gut, mangelhaft, befriedigend], options: [1f5ba1, 5c1396, f0cca4]}
  assessment-29: {type: ORDER, key: [a, b, c, d, e, f], options: [98cca2, 6306e4, c28be8, bbf86d, 6797a7, f28758]}
  assessment-30: {type: MC_MULTI, key: [a, b], options: [362bd1, be6b26, b70997, b33b5c, 9b64f2, 036a97]}
  assessment-31: {type: MC_SINGLE, key: [a], options: [02983e, 4a6374, d60ae9, 7f5459]}
  assessment-32: {type: MC_MULTI, key: [a, b], options: [1ca987, 4af933, 05bd85, 32c35d, 0b48be, "215221"]}
  assessment-33: {type: NUMBERS, key: ["1", "3", "6"], options: [e99f44, "403890", d99c26, 14fa99, e1a43e, e05a1b]}
  assessment-34: {type: MC_MULTI, key: [a, b], options: [1af02e, f18bb8, f82b3b, 5d2a92, 5d828c, 8dde5a]}
  assessment-35: {type: MC_SINGLE, key: [a], options: [e26378, 46d224, ec288b, babef5]}
  assessment-36: {type: MC_MULTI, key: [a, b], options: [49404a, e800ff, 5b68d4, ff6344, 45e22c, d96e65]}
  intercultural-skills-01: {type: MC_MULTI, key: [a, b], options: [348d7c, 005e3d, 14c892, 733e2e, 64a68b, 6fbae8]}
  intercultural-skills-02: {type: MC_MULTI, key: [a, b], options: [d7cc83, 0f9eba, 708ec5, c7bc52, e9af78, afad45]}
  intercultural-skills-03: {type: MC_SINGLE, key: [a], options: [4f2592, 57dc84, 20fd52, aa9e52, 3690c7]}
  intercultural-skills-04: {type: MC_SINGLE, key: [a], options: [532c03, c1f3fb, 9ffd30, 2809a9, a73f25]}
  intercultural-skills-05: {type: MC_MULTI, key: [a, b], options: [75ee39, ab0b26, e5fc0c, b887a9, fd71b5, 5bfeb7]}
  intercultural-skills-06: {type: MC_SINGLE, key: [a], options: [9f1499, 4e75c2, fb47a4, "454584", 6cde9e]}
  intercultural-skills-07: {type: MC_SINGLE, key: [a], options: [5a4a05, ca3996, c6c7e0, "378606"]}
  intercultural-skills-08: {type: MC_MULTI, key: [a, b, f], options: ["122924", b422e5, 54260f, e8f470, "556878", ed5ccd]}
  intercultural-skills-09: {type: MC_MULTI, key: [a, b], options: [bf3047, 79757e, 82078d, 82512a, 492bac, 6057fb]}
  intercultural-skills-10: {type: MC_MULTI, key: [a, b], options: [d0a12e, 062f95, a55ac7, 93910e, a9fba7, da20a2]}
  intercultural-skills-11: {type: NUMBERS, key: ["3", "4", "6"], options: [c26554, 0d1210, 3b7cbe, a66e5e, bc0445, 33d331]}
  intercultural-skills-12: {type: NUMBERS, key: ["1", "2", "5"], options: [eed16c, 0d3a76, dc0bd5, c7adbd, e055da, 86d39d]}
  intercultural-skills-13: {type: MC_MULTI, key: [a, b], options: [2a555b, 85bf20, fd93e8, a971c4, 9cdc2b]}
  intercultural-skills-14: {type: MC_SINGLE, key: [a], options: [9d99c6, 9eba86, dd016c, b31d36, 03c68d]}
  intercultural-skills-15: {type: CLOZE, key: [Diskriminierung, Vorurteil, Stereotyp], options: [0b1ceb, ce30b9, 23d5e1]}
  intercultural-skills-16: {type: CLOZE, key: [Assimilation, Marginalisierung, Integration], options: ["909112", "721361", 2ecbf5]}
  exam-preparation-01: {type: MC_SINGLE, key: [a], options: [9d35d0, d85a97, 7ce175, 7bc6d0, 81cd9c]}
  exam-preparation-02: {type: MC_MULTI, key: [a, b], options: [e8592c, 1f8152, b7cd3b, 32fb71, 4c384a, "562804"]}
  exam-preparation-03: {type: MC_MULTI, key: [a, b], options: [3b95aa, 9aba55, 90b43e, 3c3798, f8fbc7, c71e1f]}
  exam-preparation-04: {type: MC_MULTI, key: [a, b], options: ["430023", bc00e0, f0f609, e4ade8, ff9295, d93df7]}
  exam-preparation-05: {type: MC_MULTI, key: [a, b], options: [6dd7f5, ad9717, 0fcbbb, a3f4c6, 3a67ee, 05ce88]}
  exam-preparation-06: {type: MC_MULTI, key: [a, b], options: [ba2130, df4a91, 5692c2, e9ba5d, 016f59, e7dabd]}
  exam-preparation-07: {type: MC_MULTI, key: [a, b], options: [a7170d, 366afa, 8a893c, c3276a, 6929fc, 25510b]}
  exam-preparation-08: {type: MC_SINGLE, key: [a], options: [04a64e, 0fc9bd, 5ff0b0, a72b45]}
  exam-preparation-09: {type: MC_SINGLE, key: [a], options: [dea20e, 0d8e2f, 4025c4, be082e, 97a3cd]}
  exam-preparation-10: {type: MC_MULTI, key: [a, b], options: [365b3b, b1c1b4, 845a85, d76c5d, "588184", 96b3b5]}
  exam-preparation-11: {type: MC_SINGLE, key: [a], options: [ae7da2, 8e4093, 43bbf3, 36e81e]}
  exam-preparation-12: {type: CLOZE, key: ["275", keinen Anspruch auf Freistellung], options: [09659d, a4d451]}
  exam-preparation-13: {type: CLOZE, key: ["60", „befriedigend“], options: [dd9b99, 8523a7]}
  exam-preparation-14: {type: NUMBERS, key: ["1", "4"], options: ["804153", f357d6, 4f9e59, 5a508c, f051fe, 995f79]}
  exam-preparation-15: {type: NUMBERS, key: ["2", "3"], options: [96f135, bd98d2, bc0cba, 50962d, 95bd7c]}
  exam-preparation-16: {type: ORDER, key: [a, b, c, d, e, f], options: [f7b5df, 44aa04, b50c74, 2b5299, d9fb68, 45e03c]}
  exam-procedure-01: {type: MC_MULTI, key: [a, b], options: [bf5e87, 4d44cd, c6ef88, "590966", e64692]}
  exam-procedure-02: {type: MC_MULTI, key: [a, b], options: [d9e9f7, 37cdd5, 223f03, a52ff2, d5926b, d24c1b]}
  exam-procedure-03: {type: MC_SINGLE, key: [a], options: [1b8802, "760397", e28412, 04cceb]}
  exam-procedure-04: {type: MC_MULTI, key: [a, b], options: [94ee8a, 4b5839, 80182b, 8b540e, 881ec3, ef7b7a]}
  exam-procedure-05: {type: MC_MULTI, key: [a, b], options: [5f29f2, 5a4b30, 17092a, 50d944, "447352", 1752a6]}
  exam-procedure-06: {type: MC_SINGLE, key: [a], options: [1b66d5, 139d4d, 69b68d, 5ad0b9]}
  exam-procedure-07: {type: MC_MULTI, key: [a, b], options: [baa6d3, 034a11, 6c579b, 0fc915, 0dfd71, c4a0a1]}
  exam-procedure-08: {type: MC_MULTI, key: [a, b], options: [71dddd, "960875", 5079c7, a66aa7, d58778, f9dc68]}
  exam-procedure-09: {type: MC_SINGLE, key: [a], options: ["049779", 12abad, 5bf9dd, 02df92]}
  exam-procedure-10: {type: MC_MULTI, key: [a, b], options: [795a26, 4dc712, 3c1ec4, b3cff3, fbf0b4, 5e32f5]}
  exam-procedure-11: {type: MC_MULTI, key: [a, b], options: [0305cc, a93ce3, 59d05b, be71c4, d3d729, fc75ba]}
  exam-procedure-12: {type: MC_SINGLE, key: [a], options: [76bc5c, c9b395, e59e33, 05f32d]}
  exam-procedure-13: {type: CLOZE, key: ["4", "3", die Stimme des Vorsitzes], options: [4d2cf3, 2226a8, e6981c]}
  exam-procedure-14: {type: CLOZE, key: ["64", mangelhaft, mit „ausreichend“ bestanden], options: [08d485, a3717a, f6a214]}
  exam-procedure-15: {type: NUMBERS, key: ["2", "5", "6"], options: [153e23, "595238", 54b05d, eea14f, 3ae230, 0f4993]}
  exam-procedure-16: {type: ORDER, key: [a, b, c, d, e, f], options: [8a8bd4, 04bd1e, 1ae8d1, 01933f, aad1a1, d64799]}
  end-of-training-01: {type: MC_SINGLE, key: [b], options: [78c862, ad80c6, c92d2f, f19080, 5aa907]}
  end-of-training-02: {type: MC_MULTI, key: [a, b], options: [34d410, a3a676, "565829", f945a5, 427b55, 4fea5c]}
  end-of-training-03: {type: MC_MULTI, key: [a, b], options: [9c3876, "318934", 8975cf, bc5efc, d0811d, 89b824]}
  end-of-training-04: {type: MC_SINGLE, key: [d], options: [73fe81, a594c5, 743f5f, beaf45, b663a4]}
  end-of-training-05: {type: MC_MULTI, key: [a, b], options: [364ea1, bb4986, 327cca, "620064", 86cf23, f0845e]}
  end-of-training-06: {type: CLOZE, key: ["3", nicht, nicht], options: [2eb216, "282239", 7c1c0e]}
  end-of-training-07: {type: NUMBERS, key: ["2", "5", "6"], options: [a8356d, 9d7473, a98e22, 33060e, 2ecbba, e22be6]}
  end-of-training-08: {type: MC_MULTI, key: [a, b], options: [6d64de, 8b2cb9, 81431e, cfc48e, "575571", be9b18]}
  end-of-training-09: {type: CLOZE, key: ["930", "7"], options: [4e0d30, ee964a]}
  end-of-training-10: {type: MC_MULTI, key: [a, b], options: [68af61, f876bd, 9238f2, cf618e, 3f594a, d2e91c]}
  end-of-training-11: {type: MC_MULTI, key: [a, b], options: [ffcc14, 42eb9e, 35cd52, f8a15e, b496bf]}
  end-of-training-12: {type: MC_SINGLE, key: [c], options: [ba4f45, 1b10db, f5cfa1, 8e8c50, 5d018b]}
  end-of-training-13: {type: MC_MULTI, key: [a, b], options: [c54592, 5d5397, 0145d0, "990672", c7c85c]}
  end-of-training-14: {type: ORDER, key: [a, b, c, d, e], options: [ab15e8, 6ef1b8, 5f83ac, 14d99f, 2708dc]}
  exam-registration-01: {type: MC_MULTI, key: [a, b, c], options: [df4ff6, 70f04e, 58404c, 444f72, "067077", 1aa393]}
  exam-registration-02: {type: MC_SINGLE, key: [a], options: [e1087c, e3a7b6, 4d82a9, dfdb98]}
  exam-registration-03: {type: MC_MULTI, key: [a, b], options: ["495191", d7c8a1, e955cc, bb06d5, b9012e, f09203]}
  exam-registration-04: {type: MC_MULTI, key: [a, b], options: [3fd29c, 6ec247, "357172", 026b51, "914548", afa03d]}
  exam-registration-05: {type: MC_SINGLE, key: [a], options: [5d73d5, 9f1adc, 6f1dd9, a827f0]}
  exam-registration-06: {type: CLOZE, key: [die Ausbildungsordnung, für beide Teile, vor jedem Teil gesondert], options: [41cf67, 70ce87, 86ae35]}
  exam-registration-07: {type: MC_MULTI, key: [a, b], options: [75747c, 8498b7, fa4e7e, 346ee2, 291efa, 549e7a]}
  exam-registration-08: {type: MC_MULTI, key: [a, b], options: [aa78f5, 5527ea, a03d2a, ba79b5, 61e045, f67581]}
  exam-registration-09: {type: MC_MULTI, key: [a, b], options: [ec353b, 9b7b08, 658f4f, 6339ed, 7f2630, 661fa2]}
  exam-registration-10: {type: CLOZE, key: ["54", "14"], options: [6165c6, 2fc748]}
  exam-registration-11: {type: MC_MULTI, key: [a, b], options: [8f8921, 96aa53, b81020, c74a83, bee4af, bf96d2]}
  exam-registration-12: {type: MC_MULTI, key: [a, b], options: [76b784, "834719", 4434cb, fcd5ec, cdfea8, f3ee2f]}
  exam-registration-13: {type: MC_MULTI, key: [a, b], options: [60ca49, d4e279, "610183", 0dc5c5, e24919, 27bf81]}
  exam-registration-14: {type: MC_MULTI, key: [a, b], options: [6e4efc, 3efd5d, 3c785f, b3b7bf, "920319"]}
  exam-registration-15: {type: NUMBERS, key: ["2", "4", "5"], options: [9a87a0, 9864a3, 691dca, a5afc8, 95bde1, aefb35]}
  exam-registration-16: {type: MC_SINGLE, key: [a], options: [7b59af, dde540, b54993, 9d85cb, 92ef93]}
  exam-registration-17: {type: MC_SINGLE, key: [a], options: [c5bd33, 65754c, e68f2d, 614fda]}
  exam-registration-18: {type: NUMBERS, key: ["1", "3", "6"], options: [e11c3b, b94ead, e6cf90, c808bf, e92837, 20b78b]}
  training-reference-01: {type: NUMBERS, key: ["2", "4", "5"], options: [382ee5, 02d925, 940d64, "310522", 5151d5, 3c14ab, 85b841]}
  training-reference-02: {type: MC_SINGLE, key: [a], options: [c05bec, 13c730, 0235a8, 2bbea0, ad1925]}
  training-reference-03: {type: MC_MULTI, key: [a, b], options: [0733ec, f2f38c, 657e89, 839fe1, 848bff, f37e76]}
  training-reference-04: {type: MC_SINGLE, key: [a], options: [b116f8, e643b1, 2dcf45, 80ec1e]}
  training-reference-05: {type: MC_MULTI, key: [a, b], options: [61e240, f713d2, 5a74c0, 4dd767, bc8355, 48ce73]}
  training-reference-06: {type: MC_MULTI, key: [a, b], options: [40590d, e6f8b1, e636f2, 8716de, 2a293a, c3e6f9]}
  training-reference-07: {type: MC_MULTI, key: [a, b], options: [36a434, 7e0f2c, 53f941, 5a834d, f0b046, 803e7e]}
  training-reference-08: {type: MC_MULTI, key: [a, b], options: [1cfd37, d00203, bdb4eb, ad5f45, c46c9a, de91be]}
  training-reference-09: {type: MC_SINGLE, key: [a], options: [9c838a, f033af, f24ce2, e21cfd]}
  training-reference-10: {type: MC_SINGLE, key: [a], options: [e4bb6e, 54a7dd, acf374, b0f64a]}
  training-reference-11: {type: MC_MULTI, key: [a, b], options: [b66841, be53a5, af2f5c, ee3f67, 66954b, a6f4d5]}
  training-reference-12: {type: MC_MULTI, key: [a, b], options: [f34edc, a2129a, f07656, 57e193, 23b51a]}
  training-reference-13: {type: ORDER, key: [a, b, c, d, e], options: [979ef4, 50235f, edd6c3, a6d620, 1833d1]}
  training-reference-14: {type: MC_MULTI, key: [a, b], options: [84e930, 99f5a6, 849b6e, eaabaa, 68e927, ff962a]}
  training-reference-15: {type: CLOZE, key: [Probleme mit Führungskräften, keine Kritik, wenig Eigeninitiative], options: [3a2e99, 97b6c4, e3b56b]}
  training-reference-16: {type: MC_MULTI, key: [a, b], options: [c2ba56, 147d86, ffa1ea, b3c2ab, 3592d2, e19f3f]}
  training-reference-17: {type: NUMBERS, key: ["1", "3"], options: ["664482", 2efe72, 7af9cb, 6b35e4, b1ac01, 562a87]}
  training-reference-18: {type: CLOZE, key: [Prüfungszeugnis, Ausbildungszeugnis, Berufsschulzeugnis, Ausbildungszeugnis], options: [1dbf39, 683e4a, 1444e4, 32c1cf]}
  further-training-01: {type: ORDER, key: [a, b, c, d, e], options: [ecb04f, 222a77, c78403, a63a2e, e81243]}
  further-training-02: {type: MC_MULTI, key: [a, b], options: [d84268, 266a6e, dfe9d8, 7c40ee, a7fcef, 445c5b]}
  further-training-03: {type: MC_MULTI, key: [a, b], options: [1ccb95, 8c5508, cf9064, d98ec7, 159e26, 509eee]}
  further-training-04: {type: CLOZE, key: ["4200", "2100"], options: [3492ad, af8e14]}
  further-training-05: {type: MC_MULTI, key: [a, b], options: [7a8115, c07747, 54d0f8, 0c824e, 0933c4, "620218"]}
  further-training-06: {type: MC_SINGLE, key: [a], options: [4f5b2f, 3257e8, 2250e0, d3a7a3]}
  further-training-07: {type: MC_MULTI, key: [a, b], options: [c811df, 4b293a, 3ee93b, ebb824, 0033ac, 513c58]}
  further-training-08: {type: MC_SINGLE, key: [a], options: [2b50a0, a12a05, 24cd10, e8d6fd, 578ce2]}
  further-training-09: {type: MC_MULTI, key: [a, b], options: [43b402, 8f9148, d5a9a1, 0fa73b, a415a9, cbf474]}
  further-training-10: {type: MC_MULTI, key: [a, b], options: [24874a, 5eed5e, b18f1d, 55fc35, f7fa39]}
  further-training-11: {type: MC_MULTI, key: [a, b], options: [22494b, 4f0a83, c8415e, 74321f, e12d6c, 649c4f]}
  further-training-12: {type: MC_SINGLE, key: [a], options: [3b1397, ab3dc6, 83d368, 4d537e]}
  further-training-13: {type: MC_MULTI, key: [a, b, c], options: [44e033, 575a7b, 69990d, 01eaee, 36d5d4, 5ff2e2]}
  further-training-14: {type: MC_SINGLE, key: [a], options: [42014b, 41a2a1, "463360", 14475e]}
  further-training-15: {type: MC_SINGLE, key: [a], options: [ba7a98, "728236", 31401c, 12eccc]}
  further-training-16: {type: CLOZE, key: [near the job, on the job, off the job], options: [5a7257, "224610", f251d6]}
  further-training-17: {type: NUMBERS, key: ["1", "2", "5"], options: [e7e456, e46bd9, de3ea6, b8b52d, cf198a, ae075f]}
  further-training-18: {type: NUMBERS, key: ["3", "4"], options: [1a6a85, 39ad1e, "465908", dad9ca, "734096", 1af2bf]}
  cross-field-cases-01: {type: CLOZE, key: ["44", "12", "6000"], options: [65cc99, 8071fe, 0af96a]}
  cross-field-cases-02: {type: MC_MULTI, key: [a, b], options: [799ced, 9cbc16, 711d80, b3b284, d6f932, 87bb84]}
  cross-field-cases-03: {type: MC_MULTI, key: [a, b], options: [0c7141, 33ffe4, c36330, 62646a, 1d5b2b, 7afc2f]}
  cross-field-cases-04: {type: MC_SINGLE, key: [a], options: ["035453", 7bd5f7, df6d2e, 4c8c39, 33741b]}
  cross-field-cases-05: {type: MC_MULTI, key: [a, b], options: [3784d7, 5667a9, 2ed55e, c7c485, 0bb5a6, 5d976c]}
  cross-field-cases-06: {type: CLOZE, key: [20:45 Uhr, "150", Bezahlung oder entsprechende Freizeit], options: [ec244b, e2d8f8, b66eca]}
  cross-field-cases-07: {type: MC_SINGLE, key: [a], options: [079b11, "045015", 3f2796, 3639ff, 4183a6]}
  cross-field-cases-08: {type: CLOZE, key: ["27", "26", "28"], options: [95be98, 1518d5, c01773]}
  cross-field-cases-09: {type: MC_MULTI, key: [a, b], options: [caf0ab, ef113a, 96e8b3, 29dfca, f0d26b, 30b55a]}
  cross-field-cases-10: {type: MC_SINGLE, key: [a], options: [7d5067, 1072c1, c89832, 5abb90, 0030e6]}
  cross-field-cases-11: {type: NUMBERS, key: ["2", "5"], options: [21e6b7, 527f9a, 0ec353, f18bb4, c0429a, 23246b]}
  cross-field-cases-12: {type: MC_SINGLE, key: [a], options: [513c0c, 08f954, 9316ab, a4fb1d]}
  cross-field-cases-13: {type: MC_MULTI, key: [a, b], options: [3aed27, 6e5052, 6a3444, ab1018, d119c9, a6240f]}
  cross-field-cases-14: {type: MC_MULTI, key: [a, b], options: [adb7e1, f08428, a371bf, f68d27, cf1a36, "874748"]}
  cross-field-cases-15: {type: MC_MULTI, key: [a, b], options: [e08c49, 09de4b, d5915a, 2b94b0, 1d9980, 925f81]}
  cross-field-cases-16: {type: MC_MULTI, key: [a, b], options: [c983bc, 303e37, "629888", 88700c, f6d432, 0747b0]}
  cross-field-cases-17: {type: MC_SINGLE, key: [a], options: [ea59a0, b61592, a559f2, f20c6e, 19056f]}
  cross-field-cases-18: {type: MC_MULTI, key: [a, b], options: [2cf6a8, c93332, b7551b, f25383, aa1f58, 8315dc]}
  cross-field-cases-19: {type: MC_MULTI, key: [a, b], options: ["202760", 19bf3f, dc9cb8, a4b0da, 493e66, 28888a]}
  cross-field-cases-20: {type: MC_MULTI, key: [a, b], options: [387b1d, bb98be, c141e3, "323075", f3cc28, 53183f]}
  cross-field-cases-21: {type: MC_SINGLE, key: [a], options: [cf8914, ce679d, b55476, ee2262]}
  cross-field-cases-22: {type: MC_SINGLE, key: [a], options: [c8ef3b, 0f18fe, "461670", fb3898, e779ee]}
  cross-field-cases-23: {type: ORDER, key: [a, b, c, d, e, f, g], options: [9bf9a0, cf734d, 698e23, 61416e, 7c17d3, 886de9, ea2eba]}
  cross-field-cases-24: {type: NUMBERS, key: ["1", "3", "4"], options: [bad9b5, 87548e, 48bc28, bf60b1, 72cedf, eae129]}
  cross-field-cases-25: {type: MC_MULTI, key: [a, b], options: [22afaf, e61bd0, dbb3e7, e90e2d, "115820", "277904"]}
  cross-field-cases-26: {type: MC_SINGLE, key: [a], options: [9bd3b3, 86b5a9, 3d26f8, "547291"]}
  cross-field-cases-27: {type: MC_MULTI, key: [a, b, c], options: [38b32f, 5464c9, b73ff9, 5ed463, 0f5dd7, caf222]}
  cross-field-cases-28: {type: MC_MULTI, key: [a, b], options: [22c020, b8dc63, ec3557, 01ffa6, ef2cbf, d8997f]}
  cross-field-cases-29: {type: NUMBERS, key: ["3", "5", "6"], options: [e0ba2b, 4f9685, a16e0c, 139e4a, "054347", ba75be]}
  cross-field-cases-30: {type: CLOZE, key: [Anpassungsfortbildung, Ersatzbedarf, Bachelor Professional, "6"], options: [70e2da, 9da6bd, 2a5aa4, d1eadd]}
  cross-field-cases-31: {type: MC_SINGLE, key: [a], options: [54df12, 9e727f, 20fae9, 04d8ba]}
  cross-field-cases-32: {type: MC_MULTI, key: [a, b], options: [d97f3b, b45e86, 39a812, bcfb33, ce9975, 62c7cc]}
  cross-field-cases-33: {type: MC_MULTI, key: [a, b], options: [cf9db5, aab915, 3f7f7c, ad7968, b0fe3a, 6b00f2]}
  cross-field-cases-34: {type: MC_SINGLE, key: [a], options: [1a0a11, bfc95b, 1de046, ae1d5e]}
  cross-field-cases-35: {type: NUMBERS, key: ["1", "4", "5"], options: [dae9f8, b1aaa6, 33c241, 8f3a1e, a76213, 2d9025]}
  cross-field-cases-36: {type: MC_SINGLE, key: [a], options: [80a510, ad2eaa, 96bf2e, eb8c4d, 7982a9]}
  cross-field-cases-37: {type: MC_MULTI, key: [a, b], options: [d5f44c, f5d036, "668991", ac8d4b, 4aa5e2, bf270e]}
  cross-field-cases-38: {type: MC_MULTI, key: [a, b], options: [c23002, 67735b, 57d491, 92ac38, 6f8e87, 41454a]}
  cross-field-cases-39: {type: MC_MULTI, key: [a, b], options: [c8a8e9, "599454", 5d6a67, 12d631, ba6943, 5d5bfd]}
  cross-field-cases-40: {type: MC_SINGLE, key: [a], options: [aafd0b, 83b433, 595d99, d1e2fe]}
  cross-field-cases-41: {type: CLOZE, key: [Abstimmen, Lernsituation, die Auszubildenden, Kontrollieren], options: [d55f65, cf2e67, 8ee47f, 7d807d]}
  cross-field-cases-42: {type: MC_MULTI, key: [a, b], options: [6f0345, dab703, df51b9, c2292a, 8c200f, 0db215]}
  cross-field-cases-43: {type: NUMBERS, key: ["1", "2", "6"], options: [c5bc22, 4d87b2, bd7bf2, dac066, 96bb47, 0bf482]}
  cross-field-cases-44: {type: MC_MULTI, key: [a, b], options: [576e19, 5c54a5, ecac05, fb38d6, b39993, 3bb307]}
  cross-field-cases-45: {type: MC_MULTI, key: [a, b], options: [b22fb3, 4d4c80, 4f446c, 7ae79b, 70a8c7, 44a624]}
  cross-field-cases-46: {type: MC_MULTI, key: [a, b], options: [cbea25, 02814a, 6b11ee, 9498c8, edb8c1, 4de8d6]}
  cross-field-cases-47: {type: NUMBERS, key: ["2", "3", "6"], options: [4ba329, 96c9c4, ae1470, d82bae, 1ff473, c60f85, a57f28]}
  cross-field-cases-48: {type: MC_MULTI, key: [a, b, c], options: [68fff0, 503f34, fc3af2, 74a2eb, "448152", 5301e9]}
  cross-field-cases-49: {type: MC_SINGLE, key: [a], options: [3a0edd, 23665f, "463835", 1d2916, 1a0067]}
  cross-field-cases-50: {type: CLOZE, key: [2. Juli, "18"], options: [d4effd, ee964a]}
