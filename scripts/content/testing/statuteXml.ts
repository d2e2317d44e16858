/** An invented statute in the XML format of gesetze-im-internet.de. */
export const STATUTE_XML = `<?xml version="1.0" encoding="UTF-8" ?>
<!DOCTYPE dokumente SYSTEM "gii-norm.dtd">
<dokumente>
  <norm><metadaten><langue>Gartengesetz</langue></metadaten><textdaten/></norm>
  <norm>
    <metadaten><enbez>§\u00a01</enbez><titel format="XML">Pflege<BR/>der Beete</titel></metadaten>
    <textdaten><text format="XML"><Content>
      <P>(1) Wer einen Garten besitzt, muss <DL><DT>1.</DT><DD><LA>die Beete gießen,</LA></DD><DT>2.</DT><DD><LA>(weggefallen)</LA></DD></DL></P>
      <P>(1a) Hecken sind zu schneiden.</P>
      <P>(2) (weggefallen)</P>
      <P>(3) Ist der Grund weggefallen, endet die Pflicht.</P>
      <P>(4) - (6) (weggefallen)</P>
    </Content></text></textdaten>
  </norm>
  <norm><metadaten><enbez>§ 2</enbez><titel>(weggefallen)</titel></metadaten><textdaten/></norm>
  <norm>
    <metadaten><enbez>§ 3</enbez></metadaten>
    <textdaten><text><Content><P>-</P></Content></text></textdaten>
  </norm>
  <norm><metadaten><enbez>(XXXX) §§ 4 bis 6</enbez><titel>(weggefallen)</titel></metadaten></norm>
  <norm>
    <metadaten><enbez>Art 12</enbez></metadaten>
    <textdaten><text><Content><P>(1) Jeder darf Tulpen pflanzen.</P></Content></text></textdaten>
  </norm>
  <norm>
    <metadaten><enbez>§ 20</enbez></metadaten>
    <textdaten><text><Content>
      <P>Der Gärtner soll die <B>Rosen</B> im Frühjahr schneiden, sobald der letzte Frost aus dem Boden gewichen ist.</P>
    </Content></text></textdaten>
  </norm>
</dokumente>`;
