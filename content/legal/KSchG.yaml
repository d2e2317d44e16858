law: 'KSchG'
title: 'Kündigungsschutzgesetz'
sections:
  - section: '§ 15'
    title: 'Schutz von Betriebsrat und JAV'
    summary: 'Mitgliedern des Betriebsrats und der Jugend- und Auszubildendenvertretung (JAV) darf grundsätzlich nur aus wichtigem Grund gekündigt werden. Zusätzlich muss der Betriebsrat zugestimmt oder das Gericht die Zustimmung ersetzt haben. Nach der Amtszeit ist noch ein Jahr lang ein wichtiger Grund nötig, die Zustimmung aber nicht mehr. Dieser nachwirkende Schutz entfällt, wenn ein Gericht die Mitgliedschaft beendet hat (Abs. 1). Wahlvorstand und Wahlbewerber sind ähnlich geschützt, mit sechs Monaten Nachwirkung (Abs. 3). Sonderregeln gelten bei einer Stilllegung (Abs. 4 und 5).'
