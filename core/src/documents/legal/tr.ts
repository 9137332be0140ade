import {LINK_LIFE_DAYS} from '../../contract/statementLinks';
import {html} from '../print/html';
import {PANEL_ACCOUNT_PATH, type Wording} from './wording';

export const tr: Wording = (facts, t) => {
  const {operator, hasGoogle, emailLink} = facts;
  const whoWeAre = operator.name
    ? `Bu Ustapad hizmeti ${operator.name} (“biz”) tarafından sunulur.`
    : '“Biz”, bu Ustapad hizmetini sunan ve adı uygulamanın mağaza sayfasında yazan yayıncıyız.';
  const contact = emailLink ?? 'uygulamanın mağaza sayfasındaki iletişim';
  const backups = operator.backupDays
    ? `Silinen hesap, veritabanı yedeklerimizde en çok ${operator.backupDays} gün daha kalır. Yedekler yalnızca bir arızadan sonra verileri kurtarmak için kullanılır.`
    : 'Veritabanının yedeğini almışsak, silinen hesap o yedek silinene kadar içinde kalır. Yedekler yalnızca bir arızadan sonra verileri kurtarmak için kullanılır.';
  const endedSessions = `Bir cihaz çıkarıldığında ya da hesap silindiğinde, cihaz yeniden bağlanınca kendi kopyasını silsin diye oturum anahtarının özeti (hash), tarih ve nedenle birlikte ${facts.endedSessionDays} gün saklanır. Bu kayıtta kişi ya da hesap bilgisi yoktur.`;

  return {
    privacy: {
      intro: `Ustapad, ustaların müşterilerini, işlerini ve ödemelerini tutar. ${whoWeAre} Bu politika telefon uygulamasını ve web panelini kapsar. Verilerinizi yalnızca bu hizmeti vermek için kullanırız. Reklam, analiz ya da takip yoktur; hiçbir veri satılmaz.`,
      sections: [
        {
          title: 'Neleri saklarız',
          points: [
            'Hesabınız: e-posta adresiniz, kayıt tarihiniz, şifrenizin ve size gönderdiğimiz kodların özeti (hash).',
            hasGoogle &&
              'Google ile giriş yaparsanız: Google hesabınızın yalnızca kimlik numarası ve e-posta adresi.',
            'İşletmeniz: adı, telefonu, adresi, logosu, ayarları ve müşterilere gösterdiğiniz banka ya da ödeme bilgileri.',
            'Defteriniz: müşterilerin adı, telefonu, e-postası, adresi ve notları; işleri, fotoğrafları, ödemeleri, taksitleri ve ziyaretleri; gruplarınız, etiketleriniz ve mesaj şablonlarınız. Sunucu, fotoğraflardaki konum bilgisini siler.',
            'Hareketleriniz: neyin değiştiği ya da hangi hatırlatmanın açıldığı, zamanı ve cihazı. Ödemelerde, ödemeyi alan cihazın adı da yazar.',
            'Cihazlarınız: oturumu açık her cihazın adı, giriş zamanı ve son görülme zamanı.',
            'Ekstre bağlantısı için: hangi müşteriye ait olduğu, bitiş tarihi ve saat farkınız.',
            'Kötüye kullanımı önlemek için: giriş gibi son denemelerin sayısı; IP adresinin, e-postanın ya da hesabın özetiyle tutulur. Uygulama sunucusunun kendi günlüklerinde adres ya da defter verisi yoktur. Barındırma sağlayıcısı ya da öndeki web sunucusu IP adreslerini kaydedebilir.',
          ],
        },
        {
          title: 'Cihazınızda',
          points: [
            'Oturumu açık her telefon ya da tarayıcı, çevrimdışı çalışabilmek için defterinizin bir kopyasını tutar. Çıkış yapınca bu kopya silinir. Web paneli, oturumunuzu açık tutan tek bir çerez kullanır.',
            'Rehberiniz yalnızca siz aktarırken okunur. Sadece seçtiğiniz kişiler müşteri olarak sunucuya yüklenir.',
            'Kamera, fotoğraflar ve dosyalar yalnızca siz bir şey seçerken kullanılır. Hatırlatmalar telefonda oluşturulur. Verdiğiniz izinleri telefonun ayarlarından geri alabilirsiniz.',
            'Hata kaydı, siz paylaşmadıkça cihazınızdan çıkmaz.',
          ],
        },
        {
          title: 'Başka kimler görür',
          points: [
            'Veritabanı barındırma sağlayıcımızda durur; e-posta sağlayıcımız adresinizi ve size gönderdiğimiz kodları alır. İkisi de bizim adımıza çalışır ve verilerinizi bu politikadaki gibi korumak zorundadır.',
            hasGoogle &&
              'Google ile giriş yaparsanız Google, Ustapad kullandığınızı öğrenir. Web panelindeki Google düğmesi Google sunucularından yüklenir ve Google gizlilik politikasına tabidir.',
            'Müşterilerinizle biz iletişim kurmayız. Mesajlar, belgeler ve harita aramaları sizin seçtiğiniz uygulamalardan geçer.',
            `Ekstre bağlantısı kimdeyse o müşterinin adını, bakiyesini ve kayıtlarını, ayrıca işletme ve ödeme bilgilerinizi görür. Bağlantı, son gönderişinizden ${LINK_LIFE_DAYS} gün sonra ya da siz durdurunca kapanır.`,
            'Veriler HTTPS ile taşınır, ancak uçtan uca şifreli değildir: sunucuyu yönetenler verilere erişebilir. Resmî makamlara yalnızca yasa gerektirdiğinde veririz.',
          ],
        },
        {
          title: 'Ne kadar saklarız',
          points: [
            'Hesabınız ve defteriniz, siz hesabı silene kadar saklanır. Geri getirebilmeniz için, sildiğiniz müşteriler ve kayıtlar da buna dahildir.',
            'Kaldırdığınız fotoğraf, hesapta yer gerekene ya da hesap silinene kadar saklanır.',
            `Cihaz kaydı, çıkış yapılınca ya da ${facts.idleDeviceDays} gün kullanılmayınca silinir. Deneme sayıları birkaç saat içinde silinir.`,
            endedSessions,
            backups,
          ],
        },
        {
          title: 'Haklarınız',
          points: [
            `Defterinizi uygulamada görebilir ve düzeltebilirsiniz. “${t('data.backup')}”, fotoğraflar dışında hepsini tek dosyada verir.`,
            `Uygulamanın ya da web panelinin ayarlarındaki “${t('account.delete.action')}” ile hesabınızı siler, onayınızı geri çekersiniz.`,
            'Müşterileriniz hakkında ne yazacağınıza siz karar verirsiniz; biz sizin adınıza saklarız. Bir ustanın defterinde kaydınız varsa önce ona başvurun.',
            html`Gizlilikle ilgili sorularınız ya da verileri görme, düzeltme ve
            silme istekleriniz için ${contact} adresine yazın. Ülkenizin veri
            koruma kurumuna da şikâyette bulunabilirsiniz.`,
          ],
        },
      ],
    },
    deletion: {
      intro: `Ustapad hesabınızı, uygulama olsa da olmasa da kendiniz silebilirsiniz. Hesap hemen silinir ve bu geri alınamaz; kayıtlarınız gerekecekse önce yedek alın. ${whoWeAre}`,
      sections: [
        {
          title: 'Nasıl silinir',
          points: [
            html`Uygulama olmadan:
              <a href="${PANEL_ACCOUNT_PATH}">hesap sayfanıza giriş yapın</a>,
              “${t('account.delete.action')}” düğmesine basın ve siz olduğunuzu
              doğrulayın.`,
            `Uygulamada: “${t('common.tabs.settings')}” sekmesinde “${t('account.delete.action')}” satırına dokunun.`,
            html`Şifrenizi hatırlamıyorsanız girişte
            “${t('auth.forgotPassword')}” bağlantısını kullanın. Yine de
            giremezseniz ${contact} adresine yazıp hesabın silinmesini isteyin.`,
          ],
        },
        {
          title: 'Neler silinir',
          points: [
            'E-posta adresiniz, giriş bilgileriniz ve cihaz listeniz.',
            'İşletme bilgileriniz ve fotoğrafları, hareketleri, son silinen kayıtlarıyla bütün defteriniz. Ekstre bağlantıları kapanır.',
            'Oturumu açık her cihazdaki kopya; cihaz yeniden bağlandığında.',
          ],
        },
        {
          title: 'Neler kalır',
          points: [
            backups,
            endedSessions,
            'Kaydettiğiniz dosyalar ve gönderdiğiniz mesajlar oldukları yerde kalır.',
          ],
        },
      ],
    },
  };
};
