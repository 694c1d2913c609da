import { wordSet } from '../words.ts';

/** Names that can open a question or a wish: "Will you", "Hope so". */
export const HELPING_VERB_NAMES = wordSet('will may can hope');

/** Names that are also verbs: "i will", "mark it". */
export const VERB_NAMES = wordSet(`
  will may hope mark bill chase grant drew rob sue pat wade skip dash cash chuck can
`);

export const CALENDAR_NAMES = wordSet('april may june august summer autumn winter');

/** Given names that are everyday English words too. */
export const WORD_NAMES = wordSet(`
  will may hope mark bill chase grant drew rob sue pat wade miles lance chuck grace faith joy rose lily
  daisy ivy holly violet poppy iris jasmine hazel olive ruby amber jade pearl crystal summer autumn april
  june august dawn sky skye river rain brook heath cliff dale glen reed clay hunter mason carter cooper
  parker archer tanner porter frank jack nick max ray rich art gene guy penny sandy sunny ginger robin
  jay wren sage willow heather fern angel destiny harmony melody charity victor earl duke dean don bob
`);

/**
 * Common given names. They are never hidden for being here alone: after "im" or "je suis", or set off by
 * commas, they settle that a word is a name.
 */
export const GIVEN_NAMES = wordSet(`
  alfred jared khaled mohamed mohammad cillian damian dorian gillian killian kilian lillian maximilian vivian
  aaron abby abigail adam adrian ahmed aidan aisha alan alex alexander alexandra alexis ali alice alicia
  alison amanda amelia amir amy ana andrea andrew andy angela anna anne annie anthony arjun ashley ava
  barbara becky bella ben benjamin beth billy bobby brad brandon brian brittany caleb cameron carl carol
  caroline catherine chad charles charlie charlotte chloe chris christina christine christopher claire cody
  connor craig dan dana daniel danielle danny dave david derek diana dylan ed eddie edward elena eli
  elizabeth ella ellie emily emma eric erin ethan eva evan eve fatima finn fiona fred freya gary gemma george
  greg hannah harry hassan helen henry ian isaac isabel isabella isla jacob jake james jamie jane jasper
  jason jeff jen jenna jennifer jenny jeremy jerry jess jesse jessica jill jim jimmy jo joe joey john johnny
  jon jonathan jordan joseph josh joshua julia julian julie justin karen kate katie kayla keith kelly ken kevin
  kim kyle laura lauren layla leah lee leo liam linda lisa liz logan lucy luke maddie madison maggie marcus
  maria martin mary matt matthew maya meg megan melissa mia michael michelle mike mohammed molly morgan
  muhammad nadia naomi natalie nate nathan neil nicholas nicole nina noah nora oliver olivia omar oscar owen
  patrick paul pete peter phil priya rachel rahul raj rebecca richard rick riley robert ross ryan sally sam
  samantha samuel sara sarah scott sean simon sofia sophia sophie stephanie stephen steve steven susan
  tara taylor ted tess theo thomas tim toby todd tom tommy tony travis tyler vanessa vicky william yusuf
  zach zara zoe
  alba alberto alejandra alejandro álvaro andrés antonio beatriz camila carla carlos carmen carolina
  claudia cristina daniela diego eduardo fernanda fernando francisco gabriel gabriela hugo inés irene
  javi javier jorge josé juan lola lucas lucía luis manuel marcos mariana marta mateo miguel natalia nuria
  pablo paco paula pedro pepe rafa rafael raquel raúl ricardo rocío rodrigo sergio valentina valeria
  bia bruna bruno caio felipe guilherme gustavo joana joão juliana larissa leonardo letícia luana luiza
  matheus nuno rita rui thiago tiago vinícius vitor
  amélie antoine arthur aurélie baptiste camille céline clara élodie émilie étienne françois guillaume jean
  jules julien juliette léa louis louise manon margaux marie marion mathieu mathilde maxime nicolas
  pauline pierre quentin romain sébastien thibault vincent
  andreas anja fabian felix florian franziska hanna hans jan jana jens johanna johannes jonas katharina
  kathrin katrin klaus lara lars lena leon leonie lukas markus mila moritz nils philipp sabine sebastian
  stefan sven tobias
  alessandro alessia chiara davide federica federico francesca francesco giorgia giovanni giulia giuseppe
  ilaria lorenzo luca marco martina matteo paolo riccardo silvia simone stefano
  bram daan femke jeroen joost lotte sanne thijs anders astrid elin erik ingrid johan
  agnieszka ania bartek jakub kasia kuba magda marek michał ola piotr tomek zosia
  ayşe elif emre mehmet zeynep andrei dmitri ivan katya natasha olga
  александр алексей андрей анна аня дима дмитрий елена иван катя лена максим мария маша миша настя
  наташа ольга оля саша сергей
`);
