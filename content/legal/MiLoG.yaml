law: 'MiLoG'
title: 'Mindestlohngesetz'
sections:
  - section: '§ 22'
    title: 'Für wen der Mindestlohn gilt'
    summary: 'Den Mindestlohn erhalten Arbeitnehmer und grundsätzlich auch Praktikanten. Ausgenommen sind Pflichtpraktika, die Einstiegsqualifizierung und die Berufsausbildungsvorbereitung. Dasselbe gilt für Orientierungspraktika bis zu drei Monaten. Auch ein ausbildungs- oder studienbegleitendes Praktikum bis zu drei Monaten ist ausgenommen, wenn es das erste dieser Art im selben Betrieb ist (Abs. 1). Minderjährige ohne Berufsabschluss haben keinen Anspruch (Abs. 2). Für Auszubildende und Ehrenamtliche gilt das Gesetz nicht (Abs. 3). Prüfungsfalle: Auch für volljährige Auszubildende ist die Mindestvergütung nach § 17 BBiG maßgeblich und nicht der Mindestlohn.'
