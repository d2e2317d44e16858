law: 'GewO'
title: 'Gewerbeordnung'
sections:
  - section: '§ 106'
    title: 'Weisungsrecht'
    summary: 'Der Arbeitgeber darf näher festlegen, was, wo und wann gearbeitet wird. Auch Ordnung und Verhalten im Betrieb darf er regeln. Dabei gilt billiges Ermessen: Er wägt die Interessen beider Seiten ab und nimmt auf Behinderungen Rücksicht. Spielraum hat er nur, soweit Vertrag, Betriebsvereinbarung, Tarifvertrag und Gesetz nichts festlegen. Prüfungsfalle: Was im Ausbildungsvertrag fest vereinbart ist, etwa die Ausbildungsstätte, lässt sich nicht durch Weisung ändern.'
  - section: '§ 109'
    title: 'Arbeitszeugnis'
    summary: 'Am Ende eines Arbeitsverhältnisses besteht Anspruch auf ein schriftliches Zeugnis. Das einfache nennt Art und Dauer der Tätigkeit. Das qualifizierte gibt es auf Verlangen; es bewertet zusätzlich Leistung und Verhalten (Abs. 1). Jedes Zeugnis muss klar und verständlich sein. Geheimzeichen und Formulierungen mit versteckter Bedeutung sind verboten (Abs. 2). Dieser Maßstab gilt auch für das Ausbildungszeugnis nach § 16 BBiG. Die elektronische Form ist mit Einwilligung erlaubt (Abs. 3). Prüfungsfalle: Verboten ist die verdeckte Botschaft, nicht eine offene und zutreffende mittlere Bewertung.'
